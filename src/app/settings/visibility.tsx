export { VisibilityGuideScreen as default } from "@/settings/components/visibilityGuide/VisibilityGuideScreen";
