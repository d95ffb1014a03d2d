export { SiteDetailScreen as default } from "@/sites/components/detail/SiteDetailScreen";
