import { AppState } from "react-native";

/** Calls every AppState listener that has not been removed. React Native's mock records both. */
export function setAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  calls.forEach(([, listener], callIndex) => {
    const isRemoved = results[callIndex].value.remove.mock.calls.length > 0;
    if (!isRemoved) listener(appState);
  });
}
