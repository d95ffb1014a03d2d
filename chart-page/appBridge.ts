import type { AppMessage, PageMessage } from "@core/chartMessages";

declare global {
  interface Window {
    ReactNativeWebView: { postMessage: (json: string) => void };
  }
  interface DocumentEventMap {
    message: MessageEvent<string>;
  }
}

export function postToApp(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function subscribeToApp(handleMessage: (message: AppMessage) => void): void {
  const handleEvent = (event: MessageEvent<string>) => handleMessage(JSON.parse(event.data));
  // react-native-webview dispatches messages on `document` on Android and on `window` on iOS.
  document.addEventListener("message", handleEvent);
  window.addEventListener("message", handleEvent);
}
