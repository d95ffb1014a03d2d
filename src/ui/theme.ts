import { useColorScheme, type TextStyle } from "react-native";

const LIGHT_COLORS = {
  background: "#F2F5F7",
  surface: "#FFFFFF",
  /** Laid over a blur, so that text keeps its contrast over any part of the chart. */
  glassTint: "rgba(255, 255, 255, 0.8)",
  controlFill: "#E9EEF2",
  selectedSegment: "#FFFFFF",
  divider: "#DDE3E8",
  grabber: "#B8C2CB",
  backdrop: "rgba(7, 19, 29, 0.4)",
  textPrimary: "#0B1B28",
  textSecondary: "#566573",
  accent: "#0072B0",
  accentMuted: "#8CC8EC",
  accentFill: "#E3F1FA",
  textOnAccent: "#FFFFFF",
  warning: "#9A5B00",
  danger: "#C4281C",
  textOnDanger: "#FFFFFF",
  temperature: "#D9531E",
  land: "#F1EDE2",
  coastline: "#B9B29F",
  water: "#C9D6DF",
  selection: "#FF6B4A",
  marker: "#FFFFFF",
  markerOutline: "rgba(4, 20, 36, 0.55)",
};

export type ColorRole = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorRole, string> = {
  background: "#07131D",
  surface: "#122230",
  glassTint: "rgba(18, 34, 48, 0.8)",
  controlFill: "#1C3040",
  selectedSegment: "#36516A",
  divider: "#253847",
  grabber: "#46596A",
  backdrop: "rgba(0, 0, 0, 0.6)",
  textPrimary: "#F2F7FA",
  textSecondary: "#9DB0BF",
  accent: "#4CC2F1",
  accentMuted: "#2A6F92",
  accentFill: "#12344A",
  textOnAccent: "#04202E",
  warning: "#FFB84D",
  danger: "#FF8578",
  textOnDanger: "#2E0703",
  temperature: "#FF9466",
  land: "#1B2630",
  coastline: "#46596A",
  water: "#33434F",
  selection: "#FF6B4A",
  marker: "#FFFFFF",
  markerOutline: "rgba(4, 20, 36, 0.55)",
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorRole, string>;
  /** One colour per compared site. */
  seriesColors: readonly string[];
}

const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  seriesColors: ["#0072B0", "#C76A00", "#B5408F", "#1B8659"],
};

const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  seriesColors: ["#4CC2F1", "#FFB84D", "#E98AD0", "#63D6A0"],
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADII = { control: 12, card: 16, panel: 24, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const FLOATING_SHADOW = "0 4px 16px rgba(4, 20, 36, 0.22)";

export const MAX_FONT_SCALE = 2;

/** For the label of a control that cannot grow much wider. */
export const MAX_CONTROL_FONT_SCALE = 1.4;

/** Text that floats over the chart grows less with the font scale, or it would hide the chart. */
export const MAX_FLOATING_FONT_SCALE = 1.3;

export const TEXT_STYLES = {
  display: { fontSize: 48, lineHeight: 54, fontWeight: "700", letterSpacing: -1 },
  title: { fontSize: 32, lineHeight: 38, fontWeight: "700", letterSpacing: -0.6 },
  value: { fontSize: 24, lineHeight: 30, fontWeight: "700", letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 17, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: "600" },
  secondary: { fontSize: 15, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "500" },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export function useTheme(): Theme {
  return useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
}
