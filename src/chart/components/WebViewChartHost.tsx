import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";
import { loadBundledFile } from "@/chart/bundledFile";
import type { ChartHostProps } from "@/chart/chartHost";
import chartPageAsset from "@assets/generated/chart-page.html";

/** Gives the page an origin for its blob workers. RFC 2606 reserves `.invalid`: it never resolves. */
const PAGE_URL = "https://chart.photic.invalid/";

export function WebViewChartHost({ ref, onMessage, onFailure }: ChartHostProps) {
  const webViewRef = useRef<WebView>(null);
  const [html, setHtml] = useState<string | null>(null);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (json) => webViewRef.current?.postMessage(json) }),
    [],
  );

  useEffect(() => {
    loadBundledFile(chartPageAsset)
      .then((file) => file.text())
      .then(setHtml, (error: unknown) => onFailure(String(error)));
  }, [onFailure]);

  if (html === null) return null;
  return (
    <WebView
      ref={webViewRef}
      source={{ html, baseUrl: PAGE_URL }}
      // The library opens a URL outside this list in the system browser, without asking the guard.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      // On Android a second window would load without passing the guard.
      setSupportMultipleWindows={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={({ nativeEvent }) => onFailure(nativeEvent.description)}
      onContentProcessDidTerminate={() => onFailure("the WebView content process terminated")}
      onRenderProcessGone={() => onFailure("the WebView render process terminated")}
      // The page recognises every gesture itself.
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      allowsLinkPreview={false}
      textInteractionEnabled={false}
      // An inset would move the centre of the page away from the crosshair.
      automaticallyAdjustContentInsets={false}
      // iOS would restore the status bar style of the page's load time whenever a window closes.
      autoManageStatusBarEnabled={false}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: "transparent" },
});
