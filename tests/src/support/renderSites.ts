import { renderApp } from "./renderApp";
import { createHistoryDays, createMonths } from "./siteResponses";
import { readRecord } from "./storedRecords";
import { createTestServices } from "./testServices";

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
  return renderApp({ url, services, sites, ...options });
}

export async function readSavedSites() {
  return (await readRecord("sites")).sites;
}
