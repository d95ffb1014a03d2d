import { getLongitudeSpan, normalizeBoundingBox, type BoundingBox } from "@core/geography";
import {
  projectLatitude,
  projectLongitude,
  unprojectLatitude,
  unprojectLongitude,
} from "@core/mercatorGrid";

/** A smaller frame would show a few visibility cells and no recognisable coast. */
const MIN_SPAN_DEGREES = 1;

/** A square in Web Mercator world coordinates. It may extend beyond 180°. */
export interface ThumbnailFrame {
  left: number;
  top: number;
  size: number;
  bounds: BoundingBox;
}

/** Returns the largest square at the centre of `box`. */
export function getThumbnailFrame(box: BoundingBox): ThumbnailFrame {
  const [west, south, , north] = box;
  const width = getLongitudeSpan(box) / 360;
  const height = projectLatitude(south) - projectLatitude(north);
  const size = Math.max(Math.min(width, height), MIN_SPAN_DEGREES / 360);
  const left = projectLongitude(west) + (width - size) / 2;
  const top = projectLatitude(north) + (height - size) / 2;
  const bounds = normalizeBoundingBox(
    unprojectLongitude(left),
    unprojectLatitude(top + size),
    unprojectLongitude(left + size),
    unprojectLatitude(top),
  );
  return { left, top, size, bounds };
}
