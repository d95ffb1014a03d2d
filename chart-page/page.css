@import "maplibre-gl/dist/maplibre-gl.css";

html {
  overflow: hidden;
  overscroll-behavior: none;
  /* WebKit would otherwise answer a long press with its magnifier and callout. */
  user-select: none;
  -webkit-touch-callout: none;
}

#chart {
  position: fixed;
  inset: 0;
}

canvas {
  outline: none;
}
