export { CompareScreen as default } from "@/compare/components/CompareScreen";
