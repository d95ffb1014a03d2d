import { Share } from "react-native";
import { createBundledBasemapSource } from "@/chart/bundledBasemapSource";
import { WebViewChartHost } from "@/chart/components/WebViewChartHost";
import { createDeviceFileStore } from "@/offline/deviceFileStore";
import type { PlatformServices } from "@/services/services";
import { phoneDialogs } from "./phoneDialogs";
import { phoneDocuments } from "./phoneDocuments";
import { phoneLocation } from "./phoneLocation";
import { phoneNetwork } from "./phoneNetwork";

export function createPhoneServices(
  serverUrl: string,
  tileDirectoryName: string,
): PlatformServices {
  return {
    serverUrl,
    tileFiles: createDeviceFileStore(tileDirectoryName),
    basemapSource: createBundledBasemapSource(),
    ChartHost: WebViewChartHost,
    location: phoneLocation,
    network: phoneNetwork,
    dialogs: phoneDialogs,
    documents: phoneDocuments,
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
