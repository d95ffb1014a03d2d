export { CrashScreen as ErrorBoundary } from "@/navigation/CrashScreen";
export { RootNavigator as default } from "@/navigation/RootNavigator";

// A deep link opens its screen above the chart, so that Back leads there.
export const unstable_settings = { anchor: "index" };
