import type { NetworkMonitor } from "@/services/services";

export const browserNetwork: NetworkMonitor = {
  watchConnection(onChange) {
    const controller = new AbortController();
    const reportConnection = () => onChange(navigator.onLine);
    window.addEventListener("online", reportConnection, { signal: controller.signal });
    window.addEventListener("offline", reportConnection, { signal: controller.signal });
    reportConnection();
    return () => controller.abort();
  },
};
