export { OfflineRegionsScreen as default } from "@/offline/components/OfflineRegionsScreen";
