export { NewSiteScreen as default } from "@/sites/components/form/NewSiteScreen";
