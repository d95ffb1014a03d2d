import { range } from "es-toolkit";
import type { ExpressionSpecification, LayerSpecification } from "maplibre-gl";
import { getCurrentSymbol, type ChartState } from "../chartState";
import { ARROW_IMAGE_ID } from "./images";

// A particle is a short gradient that slides along a fixed streamline, so a frame changes no
// geometry. A layer has one gradient, so each group of start times needs its own layer.
const PHASE_COUNT = 6;
const PARTICLE_LIFETIME_MS = 2600;

// Fractions of a streamline's length.
const TAIL_LENGTH = 0.55;
const HEAD_LENGTH = 0.03;

export const PARTICLE_LAYER_IDS = range(PHASE_COUNT).map(
  (phaseIndex) => `current-particles-${phaseIndex}`,
);

export function getParticleGradient(phaseIndex: number, timeMs: number): ExpressionSpecification {
  const lifeFraction = (timeMs / PARTICLE_LIFETIME_MS + phaseIndex / PHASE_COUNT) % 1;
  const alpha = Math.sqrt(Math.sin(Math.PI * lifeFraction));
  const transparentWhite = "rgba(255, 255, 255, 0)";
  return [
    "interpolate",
    ["linear"],
    ["line-progress"],
    lifeFraction - TAIL_LENGTH,
    transparentWhite,
    lifeFraction,
    ["rgba", 255, 255, 255, alpha],
    lifeFraction + HEAD_LENGTH,
    transparentWhite,
  ];
}

export function buildParticleLayers(state: ChartState): LayerSpecification[] {
  if (getCurrentSymbol(state) !== "particles") return [];
  return PARTICLE_LAYER_IDS.map((id, phaseIndex) => ({
    id,
    type: "line",
    source: "currents",
    filter: ["==", ["floor", ["*", ["number", ["get", "phase"], -1], PHASE_COUNT]], phaseIndex],
    paint: {
      "line-width": 1.4,
      "line-opacity": state.opacity.overlay,
      "line-gradient": getParticleGradient(phaseIndex, performance.now()),
    },
  }));
}

export function buildArrowLayer({ opacity }: ChartState): LayerSpecification {
  return {
    id: "current-arrows",
    type: "symbol",
    source: "currents",
    filter: ["has", "directionDeg"],
    layout: {
      "icon-image": ARROW_IMAGE_ID,
      "icon-rotate": ["get", "directionDeg"],
      "icon-rotation-alignment": "map",
      "icon-size": ["interpolate", ["linear"], ["get", "speedMs"], 0, 0.5, 1, 1.1],
      "icon-allow-overlap": true,
      "icon-ignore-placement": true,
    },
    paint: { "icon-opacity": opacity.overlay },
  };
}
