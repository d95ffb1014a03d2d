import { act } from "@testing-library/react-native";
import { createViewMessage, PAGE_FAILED } from "./fakeChartPage";
import { advanceTime } from "./renderApp";

/** The centre of a visibility cell, far from any coast. */
export const OPEN_OCEAN = { lat: -20.0625, lon: -120.0625 };

export async function sendPageMessage(chartPage, message) {
  await act(async () => chartPage.sendMessage(message));
  await advanceTime();
}

/** Reports a view, and runs the caching that a settled view starts. */
export async function moveChart(chartPage, { isSettled = true, ...cameraChanges } = {}) {
  const camera = { ...OPEN_OCEAN, zoom: 8, bearingDeg: 0, pitchDeg: 0, ...cameraChanges };
  await sendPageMessage(chartPage, createViewMessage(camera, isSettled));
  await advanceTime(1000);
}

export function longPressChart(chartPage, position = OPEN_OCEAN) {
  return sendPageMessage(chartPage, { type: "longPress", position });
}

export async function failPage(chartPage, failureCount) {
  for (let index = 0; index < failureCount; index += 1) {
    await sendPageMessage(chartPage, PAGE_FAILED);
  }
}

export function getPageLayers(chartPage) {
  return chartPage.getLastMessage("setLayer").layers;
}

export function getPageCamera(chartPage) {
  return chartPage.getLastMessage("setCamera").target.camera;
}
