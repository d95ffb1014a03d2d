import { act, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Linking } from "react-native";
import { createOnShouldStartLoadWithRequest } from "react-native-webview/lib/WebViewShared";
import { loadBundledFile } from "@/chart/bundledFile";
import { WebViewChartHost } from "@/chart/components/WebViewChartHost";

jest.mock("@/chart/bundledFile", () => ({ loadBundledFile: jest.fn() }));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

const getWebViewProps = () => screen.root.props;

async function renderHost(readText = async () => "<html></html>") {
  loadBundledFile.mockResolvedValue({ text: readText });
  const props = { ref: createRef(), onMessage: jest.fn(), onFailure: jest.fn() };
  const webView = { postMessage: jest.fn() };
  render(<WebViewChartHost {...props} />, { createNodeMock: () => webView });
  await act(async () => undefined);
  return { ...props, webView };
}

/** Runs the library's own decision with the host's props. */
function isNavigationAllowed(url) {
  const { originWhitelist, onShouldStartLoadWithRequest } = getWebViewProps();
  const loadRequest = jest.fn();
  createOnShouldStartLoadWithRequest(
    loadRequest,
    originWhitelist,
    onShouldStartLoadWithRequest,
  )({ nativeEvent: { url } });
  return loadRequest.mock.lastCall[0];
}

it("loads the bundled page", async () => {
  await renderHost();

  expect(getWebViewProps().source.html).toBe("<html></html>");
});

it("allows the initial load of the page", async () => {
  await renderHost();

  expect(isNavigationAllowed(getWebViewProps().source.baseUrl)).toBe(true);
});

it.each(["https://example.test/", "https://chart.photic.invalid/other", "file:///page.html"])(
  "refuses to navigate to %s",
  async (url) => {
    await renderHost();

    expect(isNavigationAllowed(url)).toBe(false);
  },
);

it("does not pass a refused URL to the system", async () => {
  await renderHost();

  isNavigationAllowed("tel:123");

  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

it("passes a message to the page", async () => {
  const { ref, webView } = await renderHost();

  ref.current.postMessage('{"type":"checkRendering"}');

  expect(webView.postMessage).toHaveBeenCalledWith('{"type":"checkRendering"}');
});

it("passes a message to the app", async () => {
  const { onMessage } = await renderHost();

  getWebViewProps().onMessage({ nativeEvent: { data: '{"type":"pageReady"}' } });

  expect(onMessage).toHaveBeenCalledWith('{"type":"pageReady"}');
});

it.each(["onContentProcessDidTerminate", "onRenderProcessGone", "onError"])(
  "reports %s as a failure",
  async (eventName) => {
    const { onFailure } = await renderHost();

    getWebViewProps()[eventName]({ nativeEvent: { description: "load failed" } });

    expect(onFailure).toHaveBeenCalledTimes(1);
  },
);

it("reports an unreadable page file as a failure", async () => {
  const { onFailure } = await renderHost(() => Promise.reject(new Error("no such file")));

  expect(onFailure).toHaveBeenCalledWith("Error: no such file");
});
