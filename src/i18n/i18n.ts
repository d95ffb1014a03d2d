import { use as registerPlugin } from "i18next";
import { initReactI18next } from "react-i18next";
import { chart } from "./en/chart";
import { common } from "./en/common";
import { compare } from "./en/compare";
import { layers } from "./en/layers";
import { offline } from "./en/offline";
import { premium } from "./en/premium";
import { readout } from "./en/readout";
import { settings } from "./en/settings";
import { sites } from "./en/sites";

const translation = { chart, common, compare, layers, offline, premium, readout, settings, sites };

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void registerPlugin(initReactI18next).init({
  lng: "en",
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names such as "A & B".
  interpolation: { escapeValue: false },
});
