// The dev entry point: the real app, with stand-ins for what a development machine lacks.
import { registerRootComponent, reloadAppAsync } from "expo";
import { use, useEffect, useState } from "react";
import { Platform } from "react-native";
import { App } from "@/App";
import { BrowserDialogHost } from "./browser/BrowserDialogHost";
import { createDevServices } from "./devServices";
import { deleteStoredData } from "./panel/deleteStoredData";
import { DevPanel } from "./panel/DevPanel";

const isBrowser = Platform.OS === "web";
const isPanelHidden = isBrowser && localStorage.getItem("previewHidesDevPanel") !== null;
const devServices = createDevServices();

function DevApp() {
  const { services, fakeBilling } = use(devServices);
  const [isResetting, setIsResetting] = useState(false);

  // The app is unmounted first, so that its stores write nothing after the reset.
  useEffect(() => {
    if (isResetting) void deleteStoredData(services).then(() => reloadAppAsync());
  }, [isResetting, services]);

  if (isResetting) return null;
  return (
    <>
      <App services={services} />
      {isBrowser && <BrowserDialogHost />}
      {!isPanelHidden && (
        <DevPanel fakeBilling={fakeBilling} onReset={() => setIsResetting(true)} />
      )}
    </>
  );
}

registerRootComponent(DevApp);
