import { once } from "es-toolkit";
import { Asset } from "expo-asset";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import type { ChartHostProps } from "@/chart/chartHost";
import chartPageAsset from "@assets/generated/chart-page.html";

/** Defines the object that react-native-webview injects, and makes a held mouse button a long press. */
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (json) => parent.postMessage(json, "*") };
  addEventListener("mousedown", ({ target, button, clientX, clientY }) => {
    if (button !== 0) return;
    const dispatchMouseEvent = (type, button) =>
      target.dispatchEvent(new MouseEvent(type, { bubbles: true, button, clientX, clientY }));
    const timer = setTimeout(() => {
      // MapLibre reports only a complete right click, and none while the left button is down.
      dispatchMouseEvent("mouseup", 0);
      for (const type of ["mousedown", "contextmenu", "mouseup"]) dispatchMouseEvent(type, 2);
    }, 500);
    onmouseup = () => clearTimeout(timer);
    onmousemove = (event) => {
      if (Math.hypot(event.clientX - clientX, event.clientY - clientY) > 8) clearTimeout(timer);
    };
  });
</script>`;

const loadPageHtml = once(async () => {
  const response = await fetch(Asset.fromModule(chartPageAsset).uri);
  return (await response.text()).replace("<head>", `<head>${BRIDGE_SCRIPT}`);
});

export function IframeChartHost({ ref, onMessage, onFailure }: ChartHostProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [html, setHtml] = useState<string | null>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (json) => iframeRef.current?.contentWindow?.postMessage(json, "*"),
    }),
    [],
  );

  useEffect(() => {
    loadPageHtml().then(setHtml, (error: unknown) => onFailure(String(error)));
  }, [onFailure]);

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>) {
      if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onMessage]);

  return (
    html && (
      <iframe
        ref={iframeRef}
        title="Chart"
        srcDoc={html}
        style={{ flex: 1, width: "100%", border: 0 }}
      />
    )
  );
}
