import interFont from "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2";
import { Asset } from "expo-asset";

/** Inter stands in for the phone's system font, so screenshots are the same on every machine. */
const FONT_RULES = `
  @font-face { font-family: Preview; font-weight: 100 900; src: url("${Asset.fromModule(interFont).uri}"); }
  body [dir], #root input, #root textarea { font-family: Preview, sans-serif; letter-spacing: -0.02em; }
  body h1 { font-family: Preview, sans-serif !important; }
`;

/** A native header insets its actions. In the web header they follow the title, with no inset. */
const HEADER_RULES = `
  #root div:has(> h1[aria-level="1"]) + div { padding-right: 8px; }
`;

/** react-native-web draws a track, a thumb and an input, and ignores `thumbColor` when checked. */
const SWITCH_RULES = `
  #root div:has(> input[role="switch"]) { zoom: 1.35; }
  #root div:has(+ div + input[role="switch"]) { height: 100%; }
  #root div:has(+ input[role="switch"]) { scale: 0.85; background-color: white !important; }
`;

/** Makes the browser's font, header and switch look like a phone's. */
export function loadPreviewStyles(): void {
  const styleElement = document.createElement("style");
  styleElement.textContent = FONT_RULES + HEADER_RULES + SWITCH_RULES;
  document.head.append(styleElement);
}
