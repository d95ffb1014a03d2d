import { router } from "expo-router";
import { SiteChooser } from "./SiteChooser";

export function ChooseSitesScreen() {
  return <SiteChooser onChosen={() => router.dismissTo("/compare")} />;
}
