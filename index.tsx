import { registerRootComponent } from "expo";
import { App } from "@/App";
import { createPhoneServices } from "@/services/phone/phoneServices";
import { getConfiguredServerUrl } from "@/services/phone/serverUrl";
import { unavailableBilling } from "@/services/phone/unavailableBilling";
import type { Services } from "@/services/services";

const services: Services = {
  ...createPhoneServices(getConfiguredServerUrl(), "tiles"),
  storageKeyPrefix: "photic:",
  billing: unavailableBilling,
};

registerRootComponent(() => <App services={services} />);
