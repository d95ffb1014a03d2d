import { projectLongitude } from "@core/mercatorGrid";
import { debounce } from "es-toolkit";
import type { CustomLayerInterface, MapLibreMap } from "maplibre-gl";
import { getChartState } from "../chartState";
import { createParticleDrawer, type ParticleDrawer } from "./particleProgram";

const PARTICLE_LIFETIME_MS = 2600;
const PARTICLE_HALF_WIDTH_PX = 1;
const WORLD_WIDTH_AT_ZOOM_0_PX = 512;

/** Skips every second frame of a 60 Hz display, because each frame repaints the whole map. */
const REPAINT_DELAY_MS = 20;

export function createParticleLayer(map: MapLibreMap): CustomLayerInterface {
  const scheduleRepaint = debounce(() => map.triggerRepaint(), REPAINT_DELAY_MS);
  let drawParticles: ParticleDrawer | undefined;

  return {
    id: "current-particles",
    type: "custom",
    render(gl, { defaultProjectionData }) {
      const { particleMesh, opacity } = getChartState();
      if (!particleMesh || particleMesh.vertices.length === 0) return;

      const { firstX, firstY, spacing } = particleMesh.grid;
      const nearestCopyIndex = Math.round(projectLongitude(map.getCenter().lng) - firstX);
      drawParticles ??= createParticleDrawer(gl);
      // The mesh extends east of `firstX`, so the copy to the west can also reach into the view.
      for (const copyIndex of [nearestCopyIndex - 1, nearestCopyIndex]) {
        drawParticles(particleMesh.vertices, {
          // World coordinates need double precision, so they are applied before the shader.
          matrix: new DOMMatrix([...defaultProjectionData.mainMatrix])
            .translate(firstX + copyIndex, firstY)
            .scale(spacing)
            .toFloat32Array(),
          halfWidth:
            PARTICLE_HALF_WIDTH_PX / (spacing * WORLD_WIDTH_AT_ZOOM_0_PX * 2 ** map.getZoom()),
          cycleFraction: (performance.now() / PARTICLE_LIFETIME_MS) % 1,
          opacity: opacity.overlay,
        });
      }
      scheduleRepaint();
    },
  };
}
