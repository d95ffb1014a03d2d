import { startTestServers } from "@tests/e2e/support/testServers";

/** Screenshots show the full-resolution sample ocean and 30-day trends. */
export default function setUpServers() {
  return startTestServers({ maxZooms: {}, trendDayCount: 30 });
}
