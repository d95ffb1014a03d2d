export { SitesScreen as default } from "@/sites/components/list/SitesScreen";
