import { act, userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { StoresProvider } from "@/services/StoresProvider";
import { DEFAULT_SETTINGS } from "@/settings/settingsStore";
import { writeRecords } from "./storedRecords";
import { createTestServices, TEST_TIME } from "./testServices";

/** Runs the timers and promises that are due within `durationMs`, and the renders they cause. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the real routes and stores on fake timers. `records` maps record names to values. */
export async function renderApp({
  url = "/",
  isPremium = false,
  services = createTestServices({ isPremium }),
  settings = undefined,
  sites = undefined,
  records = {},
} = {}) {
  jest.useFakeTimers({ now: new Date(TEST_TIME) });
  if (settings) await writeRecords({ settings: { ...DEFAULT_SETTINGS, ...settings } });
  if (sites) await writeRecords({ sites: { sites } });
  await writeRecords(records);

  const { getPathname, unmount } = renderRouter("./src/app", {
    initialUrl: url,
    wrapper: ({ children }) => <StoresProvider services={services}>{children}</StoresProvider>,
  });
  // The first pass loads the stores and mounts the screens. The second runs the screens' requests.
  await advanceTime();
  await advanceTime();

  const user = userEvent.setup({ advanceTimers: advanceTime });
  return { ...services, services, user, getPathname, unmount };
}
