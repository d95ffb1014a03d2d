import { router } from "expo-router";

/** Closes every screen above the chart, which stays mounted at the bottom of the stack. */
export function returnToChart(): void {
  router.dismissTo("/");
}
