import { AppState } from "react-native";

/** Calls `onChange` when the app enters or leaves the foreground, until `signal` aborts. */
export function watchForeground(
  onChange: (isForeground: boolean) => void,
  signal: AbortSignal,
): void {
  const subscription = AppState.addEventListener("change", (appState) => {
    // iOS reports "inactive" under a system dialog, while the app is still visible.
    if (appState !== "inactive") onChange(appState === "active");
  });
  signal.addEventListener("abort", () => subscription.remove());
}
