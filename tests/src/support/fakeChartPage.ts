import { useEffect, useImperativeHandle } from "react";

export const PAGE_FAILED = { type: "pageFailed", reason: "the WebGL context was lost" };

/** Returns the page's report of a view that is one degree across. */
export function createViewMessage(camera, isSettled = true) {
  const bounds = [camera.lon - 0.5, camera.lat - 0.5, camera.lon + 0.5, camera.lat + 0.5];
  return { type: "viewChanged", camera, bounds, isSettled };
}

/** Stands in for the WebView. `receivedMessages` holds what the app has posted to the page. */
export function createFakeChartPage() {
  const page = {
    receivedMessages: [],
    /** The props of the mounted host. */
    hostProps: null,
    sendMessage: (message) => page.hostProps.onMessage(JSON.stringify(message)),
    getLastMessage: (type) => page.receivedMessages.findLast((message) => message.type === type),
  };

  function setHostProps(hostProps) {
    page.hostProps = hostProps;
  }

  function FakeChartHost({ ref, ...hostProps }) {
    useImperativeHandle(
      ref,
      () => ({
        postMessage: (json) => page.receivedMessages.push(JSON.parse(json)),
      }),
      [],
    );
    useEffect(() => setHostProps(hostProps));
    useEffect(() => void page.sendMessage({ type: "pageReady" }), []);
    return null;
  }

  return Object.assign(page, { Host: FakeChartHost });
}
