import Constants from "expo-constants";
import { getConfiguredServerUrl } from "@/services/phone/serverUrl";

it("returns the address of the app config", () => {
  Constants.expoConfig.extra = { serverUrl: "https://photic.example" };

  expect(getConfiguredServerUrl()).toBe("https://photic.example");
});

it("names the variable when the app config has no address", () => {
  Constants.expoConfig.extra = {};

  expect(getConfiguredServerUrl).toThrow("PHOTIC_SERVER_URL was not set when the app was built");
});
