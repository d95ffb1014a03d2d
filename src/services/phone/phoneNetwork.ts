import { isEqual } from "es-toolkit";
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import type { NetworkMonitor } from "@/services/services";

export const phoneNetwork: NetworkMonitor = {
  watchConnection(onChange) {
    let reportedState: NetworkState | undefined;
    let isStopped = false;

    function reportState(state: NetworkState): void {
      // Android repeats the state on each change of signal strength, which would restart the probe.
      if (isStopped || isEqual(state, reportedState)) return;
      reportedState = state;
      onChange(state.isConnected !== false);
    }

    const subscription = addNetworkStateListener(reportState);
    // Android sends a new listener no initial event.
    void getNetworkStateAsync().then((state) => {
      if (!reportedState) reportState(state);
    });

    return () => {
      isStopped = true;
      subscription.remove();
    };
  },
};
