import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import "@/i18n/i18n";
import type { Services } from "@/services/services";
import { StoresProvider } from "@/services/StoresProvider";

// The root layout hides the splash screen, after the stored state has loaded.
void SplashScreen.preventAutoHideAsync();

const routeContext = require.context("./app", true, /\.tsx?$/);

export function App({ services }: { services: Services }) {
  return (
    <StoresProvider services={services}>
      <ExpoRoot context={routeContext} />
    </StoresProvider>
  );
}
