// The browser preview exists for tests and screenshots. These stand in for the phone's services.
import { setStringAsync } from "expo-clipboard";
import type { PlatformServices } from "@/services/services";
import { createBrowserBasemapSource } from "./browserBasemapSource";
import { browserDialogs } from "./browserDialogs";
import { browserDocuments } from "./browserDocuments";
import { createBrowserFileStore } from "./browserFileStore";
import { browserLocation } from "./browserLocation";
import { browserNetwork } from "./browserNetwork";
import { IframeChartHost } from "./IframeChartHost";
import { suppressClicksAfterDrags } from "./mouseDrags";
import { loadPreviewStyles } from "./previewStyles";
import { polyfillTextInputState } from "./textInputState";

/** Playwright sets this localStorage key, because its server listens on a random port. */
const SERVER_URL_KEY = "previewServerUrl";

export function createBrowserServices(tileDirectoryName: string): PlatformServices {
  loadPreviewStyles();
  polyfillTextInputState();
  suppressClicksAfterDrags();
  const devServerUrl = `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
  return {
    serverUrl: localStorage.getItem(SERVER_URL_KEY) ?? devServerUrl,
    tileFiles: createBrowserFileStore(tileDirectoryName),
    basemapSource: createBrowserBasemapSource(),
    ChartHost: IframeChartHost,
    location: browserLocation,
    network: browserNetwork,
    dialogs: browserDialogs,
    documents: browserDocuments,
    async shareText(text) {
      await setStringAsync(text);
      browserDialogs.showNotice({ title: "Copied for sharing", message: text });
    },
  };
}
