export const CONTROL_SIZE = 48;

/** Keeps the floating panels from stretching across a tablet. */
export const MAX_PANEL_WIDTH = 480;

/** The height of chart that stays visible between the status bar and a fully open sheet. */
export const MIN_VISIBLE_CHART_HEIGHT = 120;
