import { setImmediate as flushPromises } from "node:timers/promises";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { phoneNetwork } from "@/services/phone/phoneNetwork";

jest.mock("expo-network");

const WIFI = { type: "WIFI", isConnected: true, isInternetReachable: true };
const CELLULAR = { ...WIFI, type: "CELLULAR" };
const DISCONNECTED = { type: "NONE", isConnected: false, isInternetReachable: false };

function startWatching(initialState) {
  getNetworkStateAsync.mockResolvedValue(initialState);
  addNetworkStateListener.mockReturnValue({ remove: jest.fn() });
  const reports = [];
  const stopWatching = phoneNetwork.watchConnection((isConnected) => reports.push(isConnected));
  const [emitState] = addNetworkStateListener.mock.lastCall;
  return { reports, emitState, stopWatching };
}

it("reports the initial state without an event", async () => {
  const { reports } = startWatching(DISCONNECTED);
  await flushPromises();

  expect(reports).toEqual([false]);
});

it("leaves a network without internet access to the server probe", async () => {
  const { reports } = startWatching({ ...WIFI, isInternetReachable: false });
  await flushPromises();

  expect(reports).toEqual([true]);
});

it("drops an initial state that arrives after an event", async () => {
  const { reports, emitState } = startWatching(DISCONNECTED);

  emitState(WIFI);
  await flushPromises();

  expect(reports).toEqual([true]);
});

it("drops an event that repeats the state", () => {
  const { reports, emitState } = startWatching(WIFI);

  emitState(WIFI);
  emitState({ ...WIFI });

  expect(reports).toEqual([true]);
});

it("reports a change from Wi-Fi to cellular", () => {
  const { reports, emitState } = startWatching(WIFI);

  emitState(WIFI);
  emitState(CELLULAR);

  expect(reports).toEqual([true, true]);
});

it("reports nothing after it is stopped", async () => {
  const { reports, stopWatching } = startWatching(WIFI);

  stopWatching();
  await flushPromises();

  expect(reports).toEqual([]);
});
