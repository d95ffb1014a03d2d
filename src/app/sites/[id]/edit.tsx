export { EditSiteScreen as default } from "@/sites/components/form/EditSiteScreen";
