import interFont from "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2";
import { Asset } from "expo-asset";

/** Inter stands in for the phone's system font, so screenshots are the same on every machine. */
export function loadPreviewFont(): void {
  const styleElement = document.createElement("style");
  styleElement.textContent = `
    @font-face { font-family: Preview; font-weight: 100 900; src: url("${Asset.fromModule(interFont).uri}"); }
    #root [dir], #root input, #root textarea { font-family: Preview, sans-serif; letter-spacing: -0.02em; }
    #root h1 { font-family: Preview, sans-serif !important; }
  `;
  document.head.append(styleElement);
}
