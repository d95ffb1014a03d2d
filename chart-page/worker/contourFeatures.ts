import type { ContourLevel } from "@core/chartMessages";
import type { Feature } from "geojson";
import { createLineFeature, createPointFeature } from "../geojson";
import { getSampleCoordinates, type SampleGrid } from "../sampleGrid";
import { selectLabelPoints, simplifyLine, traceContourLines, type GridPoint } from "./contours";
import type { LandPredicate } from "./landPredicate";
import { discardSparseSamples, type SampledField } from "./resampling";

const MIN_VALIDITY = 0.35;

// A line has about one vertex per sample that it passes. Shorter lines are noise.
const MIN_LINE_VERTEX_COUNT = 18;
const MIN_LABELED_VERTEX_COUNT = 45;

const LABEL_SPACING_SAMPLES = 40;

/** The centre and the corners of a label, in samples from its anchor. */
const LABEL_FOOTPRINT: GridPoint[] = [
  [0, 0],
  [-5, -2],
  [5, -2],
  [-5, 2],
  [5, 2],
];

/** Returns the lines of each level, and points with a `label` property where they are off land. */
export function buildContourFeatures(
  field: SampledField,
  grid: SampleGrid,
  levels: ContourLevel[],
  isLand: LandPredicate,
): Feature[] {
  const cells = discardSparseSamples(field, MIN_VALIDITY);
  const getCoordinates = ([column, row]: GridPoint) => getSampleCoordinates(grid, column, row);
  const overlapsLand = ([column, row]: GridPoint) =>
    LABEL_FOOTPRINT.some(([columnOffset, rowOffset]) =>
      isLand(getCoordinates([column + columnOffset, row + rowOffset])),
    );

  return levels.flatMap(({ visibilityM, label }) => {
    const lines = traceContourLines(cells, visibilityM).filter(
      (line) => line.length >= MIN_LINE_VERTEX_COUNT,
    );
    const labeledLines = lines.filter((line) => line.length >= MIN_LABELED_VERTEX_COUNT);
    const labelPoints = selectLabelPoints(labeledLines, LABEL_SPACING_SAMPLES).filter(
      (point) => !overlapsLand(point),
    );
    return [
      ...lines.map((line) =>
        createLineFeature(simplifyLine(line).map(getCoordinates), { visibilityM }),
      ),
      ...labelPoints.map((point) =>
        createPointFeature(getCoordinates(point), { visibilityM, label }),
      ),
    ];
  });
}
