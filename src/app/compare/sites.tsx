export { ChooseSitesScreen as default } from "@/compare/components/ChooseSitesScreen";
