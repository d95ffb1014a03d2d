import { act, fireEvent, screen } from "@testing-library/react-native";
import { advanceTime, renderApp } from "@tests/src/support/renderApp";
import { readRecord } from "@tests/src/support/storedRecords";
import { createTestServices } from "@tests/src/support/testServices";
import { createHistoryDays, createMonths } from "./siteResponses";

/** A site's `visibilitiesM`, `visQuality` and `monthlyVisM` set the server's answers for it. */
export function renderSites({ url, sites = [], isPremium = false, server = {}, ...options }) {
  const services = createTestServices({ isPremium });
  const findSite = ({ lat, lon }) => sites.find((site) => site.lat === lat && site.lon === lon);
  Object.assign(services.server, {
    getHistory(position) {
      const { visibilitiesM = [], visQuality } = findSite(position) ?? {};
      return createHistoryDays(visibilitiesM, visQuality);
    },
    getClimatology: (position) =>
      createMonths(findSite(position)?.monthlyVisM ?? Array(12).fill(null)),
    ...server,
  });
  return renderApp({ url, services, records: { sites: { sites } }, ...options });
}

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export async function readSavedSites() {
  return (await readRecord("sites")).sites;
}

export async function disconnectNetwork(network) {
  await act(async () => network.setConnected(false));
  await advanceTime();
}

export async function performAccessibilityAction(element, actionName) {
  fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
  await advanceTime();
}
