// The dev entry point: the real app, with stand-ins for what a development machine lacks.
import { registerRootComponent } from "expo";
import { use } from "react";
import { Platform } from "react-native";
import { App } from "@/App";
import { BrowserDialogHost } from "./browser/BrowserDialogHost";
import { createDevServices } from "./devServices";

const devServices = createDevServices();

function DevApp() {
  const { services } = use(devServices);
  return (
    <>
      <App services={services} />
      {Platform.OS === "web" && <BrowserDialogHost />}
    </>
  );
}

registerRootComponent(DevApp);
