// Adds the native build settings to app.json, which the dev entry shares.
import type { ConfigContext, ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.photic.mobile";

/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

const SPLASH_BACKGROUND_COLOR = "#0A3D8F";
const DARK_SPLASH_BACKGROUND_COLOR = "#07131D";

/** The reason codes that the privacy manifests of React Native and the Expo modules declare. */
const PRIVACY_REASONS_BY_API = {
  NSPrivacyAccessedAPICategoryDiskSpace: ["E174.1", "85F4.1"],
  NSPrivacyAccessedAPICategoryFileTimestamp: ["C617.1", "3B52.1"],
  NSPrivacyAccessedAPICategorySystemBootTime: ["35F9.1"],
  NSPrivacyAccessedAPICategoryUserDefaults: ["CA92.1"],
};

const IOS_CONFIG: ExpoConfig["ios"] = {
  bundleIdentifier: APPLICATION_ID,
  buildNumber: String(BUILD_NUMBER),
  config: { usesNonExemptEncryption: false },
  // By default AsyncStorage, which holds the saved sites, is left out of backups.
  infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: Object.entries(PRIVACY_REASONS_BY_API).map(([api, reasons]) => ({
      NSPrivacyAccessedAPIType: api,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  },
};

const ANDROID_CONFIG: ExpoConfig["android"] = {
  package: APPLICATION_ID,
  versionCode: BUILD_NUMBER,
  allowBackup: true,
  adaptiveIcon: {
    foregroundImage: "./assets/icons/adaptive-foreground.png",
    backgroundImage: "./assets/icons/adaptive-background.png",
    monochromeImage: "./assets/icons/adaptive-monochrome.png",
  },
  // Expo's template and modules declare these for functions that Photic does not call.
  blockedPermissions: [
    "android.permission.ACCESS_WIFI_STATE",
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.SYSTEM_ALERT_WINDOW",
    "android.permission.WRITE_EXTERNAL_STORAGE",
  ],
};

const PLUGINS: ExpoConfig["plugins"] = [
  ["expo-router", { sitemap: false }],
  [
    "expo-location",
    {
      locationWhenInUsePermission:
        "Photic uses your location to show where you are on the chart and how clear the water is around you.",
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      // expo-location links Core Motion, and App Store Connect rejects such a build without this.
      motionUsagePermission: "Photic does not use motion or fitness data.",
    },
  ],
  [
    "expo-splash-screen",
    {
      image: "./assets/icons/splash.png",
      imageWidth: 180,
      backgroundColor: SPLASH_BACKGROUND_COLOR,
      dark: { image: "./assets/icons/splash.png", backgroundColor: DARK_SPLASH_BACKGROUND_COLOR },
    },
  ],
  "./plugins/withAndroidBackupRules",
  "./plugins/withAsyncStorageSize",
];

/** Release builds block cleartext HTTP, so with any other address the app would always be offline. */
function getServerUrl(): string | undefined {
  const serverUrl = process.env.PHOTIC_SERVER_URL || undefined;
  const isHttps = URL.parse(serverUrl ?? "")?.protocol === "https:";
  if (process.env.NODE_ENV === "production" && !isHttps) {
    throw new Error(
      `PHOTIC_SERVER_URL must be the server's https:// address in a production build, received ${serverUrl ?? "no value"}. Set it in .env or in the environment.`,
    );
  }
  return serverUrl;
}

export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    icon: "./assets/icons/icon.png",
    ios: IOS_CONFIG,
    android: ANDROID_CONFIG,
    plugins: PLUGINS,
    extra: { serverUrl: getServerUrl() },
  };
}
