import {
  blurGrid,
  resampleGrid,
  type CellGrid,
  type SampledField,
  type SampleOffsets,
} from "./resampling";

const BLUR_KERNEL_SCALE = 4;

/** Scales the blurred validity, so that the colour has half faded about one cell into a gap. */
const FEATHER_STRENGTH = 0.4;

/** Keeps a cell with data opaque also in a channel that is too narrow to survive the blur. */
const MIN_DATA_CELL_VALIDITY = 0.45;

/**
 * Resamples `cells` so that they fade into their gaps, which rounds the square outlines that
 * dilation leaves. The last plane, the age, is blurred everywhere for the same reason.
 */
export function resampleWithFeathering(
  cells: CellGrid,
  columnOffsets: SampleOffsets,
  rowOffsets: SampleOffsets,
): SampledField {
  const blurredCells = blurGrid(cells, BLUR_KERNEL_SCALE);
  const hasData = (index: number) => !Number.isNaN(cells.planes[0][index]);
  const agePlaneIndex = cells.planes.length - 1;

  const filledPlanes = blurredCells.planes.map((blurredPlane, planeIndex) =>
    planeIndex === agePlaneIndex
      ? blurredPlane
      : blurredPlane.map((value, index) =>
          hasData(index) ? cells.planes[planeIndex][index] : value,
        ),
  );
  const cellValidity = blurredCells.validity.map((validity, index) =>
    Math.max(validity * FEATHER_STRENGTH, hasData(index) ? MIN_DATA_CELL_VALIDITY : 0),
  );

  const field = resampleGrid(
    { ...cells, planes: [...filledPlanes, cellValidity] },
    columnOffsets,
    rowOffsets,
  );
  return {
    ...field,
    planes: field.planes.slice(0, -1),
    validity: field.planes[filledPlanes.length],
  };
}
