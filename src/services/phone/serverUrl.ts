import Constants from "expo-constants";

/** Returns the address that app.config.ts embedded at build time. */
export function getConfiguredServerUrl(): string {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== "string") {
    throw new Error("PHOTIC_SERVER_URL was not set when the app was built");
  }
  return serverUrl;
}
