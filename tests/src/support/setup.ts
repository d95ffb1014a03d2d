import { setMaxListeners } from "node:events";
import AsyncStorage from "@react-native-async-storage/async-storage";
import "react-native-gesture-handler/jestSetup";
import "@/i18n/i18n";
import { logger } from "@/services/logger";
import "@tests/support/seedPropertyTests";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
// The Android implementation loads a font and then sets state, after the test may have ended.
jest.mock("expo-symbols", () => ({ SymbolView: "SymbolView" }));
// The native module is mocked to return undefined.
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

// Node warns of a leak at 11 listeners, and every store listens to the one signal that stops the app.
setMaxListeners(0);
logger.disable();

beforeEach(() => AsyncStorage.clear());
