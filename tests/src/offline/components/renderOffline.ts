import { act, fireEvent, screen } from "@testing-library/react-native";
import { BYTES_PER_MB } from "@core/numbers";
import { sendPageMessage } from "@tests/src/support/chartActions";
import { createLayers, LATEST_DATE, overrideResponse } from "@tests/src/support/fakeServer";
import { advanceTime, renderApp } from "@tests/src/support/renderApp";
import { getButton } from "@tests/src/support/screenActions";
import { createTestServices } from "@tests/src/support/testServices";
import { KEYS_VIEW, SINAI_VIEW } from "@tests/src/support/tileFixtures";
import { createRegion } from "@tests/support/regions";

export const KEYS_REGION = createRegion("Florida Keys", KEYS_VIEW, createLayers());
export const OUTDATED_REGIONS = [
  createRegion("Florida Keys", KEYS_VIEW, createLayers("2027-01-06")),
  createRegion("Sinai", SINAI_VIEW, createLayers("2027-01-06")),
];

/** `regions` are stored as queued, so they download while the app starts. */
export async function renderOffline({ regions = [], view = undefined, ...options } = {}) {
  const records = { regions: { regions } };
  const app = await renderApp({ url: "/offline", records, ...options });
  if (view) {
    const camera = { lat: 24.85, lon: -80.65, zoom: view.zoom, bearingDeg: 0, pitchDeg: 0 };
    const message = { type: "viewChanged", camera, bounds: view.bounds, isSettled: true };
    await sendPageMessage(app.chartPage, message);
  }
  await advanceTime(3000);

  async function pressButton(name) {
    await act(async () => fireEvent.press(getButton(name)));
    await advanceTime(3000);
  }
  return { ...app, pressButton };
}

export function createServicesWithResponse(urlPart, response) {
  const services = createTestServices();
  return { services, restoreServer: overrideResponse(services.server, urlPart, response) };
}

/** Starts with a region of 240 MB: six true-colour tiles of 40 MB. */
export function renderWithLargeRegion(options = {}) {
  const jpegBytes = new Uint8Array(40 * BYTES_PER_MB);
  jpegBytes.set([0xff, 0xd8]);
  jpegBytes.set([0xff, 0xd9], jpegBytes.length - 2);
  const response = {
    status: 200,
    headers: { "content-type": "image/jpeg" },
    data: jpegBytes.buffer,
  };
  const { services } = createServicesWithResponse("/truecolor/", response);
  const layers = [{ layerId: "truecolor", date: LATEST_DATE, maxZoom: 5 }];
  return renderOffline({ services, regions: [{ ...KEYS_REGION, layers }], ...options });
}

export async function slideCapTo(capMB) {
  await act(async () =>
    fireEvent(screen.getByLabelText("Storage limit"), "slidingComplete", capMB),
  );
  await advanceTime(1000);
}
