import { parseArgs } from "node:util";
import { countDaysBetween, dataDateSchema, listDates, type DataDate } from "@core/dataDates";
import { boundingBoxSchema, type BoundingBox } from "@core/geography";
import { LAYER_IDS, layerIdSchema, type DatedLayerId } from "@core/layers";
import { difference } from "es-toolkit";

const MAX_DAY_COUNT = 366;

export const INGEST_USAGE = `Usage:
  npm run ingest -- --layer LAYER --from YYYY-MM-DD [--to YYYY-MM-DD]
  npm run ingest -- --layer bathy [--bbox WEST,SOUTH,EAST,NORTH]
  npm run ingest -- --climatology`;

const OPTIONS = {
  layer: { type: "string" },
  from: { type: "string" },
  to: { type: "string" },
  bbox: { type: "string" },
  climatology: { type: "boolean" },
} as const;

export type IngestRequest =
  | { kind: "days"; layerId: DatedLayerId; dates: DataDate[] }
  | { kind: "bathymetry"; box?: BoundingBox }
  | { kind: "climatology" };

/** `parseArgs` takes the value in `--bbox -85,23,-79,27` for an option unless `=` joins them. */
function joinBoxArgument(args: string[]): string[] {
  const index = args.indexOf("--bbox");
  return index === -1 ? args : args.toSpliced(index, 2, `--bbox=${args[index + 1] ?? ""}`);
}

function assertOnlyOptions(values: object, allowedNames: string[], mode: string): void {
  const [extraName] = difference(Object.keys(values), allowedNames);
  if (extraName) throw new Error(`--${extraName} cannot be combined with ${mode}`);
}

function parseDate(optionName: string, text = "nothing"): DataDate {
  if (dataDateSchema.safeParse(text).success) return text;
  throw new Error(`--${optionName} must be a date as YYYY-MM-DD, received ${text}`);
}

function parseDateRange(fromText?: string, toText = fromText): DataDate[] {
  const firstDate = parseDate("from", fromText);
  const lastDate = parseDate("to", toText);
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  if (dayCount < 1) throw new Error(`--to ${lastDate} must not be before --from ${firstDate}`);
  if (dayCount > MAX_DAY_COUNT) {
    throw new Error(
      `--from and --to must span at most ${MAX_DAY_COUNT} days, received ${dayCount}`,
    );
  }
  return listDates(firstDate, lastDate);
}

function parseBox(text: string): BoundingBox {
  const edges = text.split(",").map((edge) => (edge.trim() === "" ? NaN : Number(edge)));
  const result = boundingBoxSchema.safeParse(edges);
  if (result.success) return result.data;
  throw new Error(`--bbox must be WEST,SOUTH,EAST,NORTH in degrees, received "${text}"`);
}

export function parseIngestArguments(args: string[]): IngestRequest {
  const { values } = parseArgs({ args: joinBoxArgument(args), options: OPTIONS });
  if (values.climatology) {
    assertOnlyOptions(values, ["climatology"], "--climatology");
    return { kind: "climatology" };
  }

  const layerId = layerIdSchema.safeParse(values.layer).data;
  if (!layerId) {
    const received = values.layer ?? "nothing";
    throw new Error(`--layer must be one of ${LAYER_IDS.join(", ")}, received ${received}`);
  }
  if (layerId === "bathy") {
    assertOnlyOptions(values, ["layer", "bbox"], "--layer bathy");
    return {
      kind: "bathymetry",
      box: values.bbox === undefined ? undefined : parseBox(values.bbox),
    };
  }

  assertOnlyOptions(values, ["layer", "from", "to"], `--layer ${layerId}`);
  return { kind: "days", layerId, dates: parseDateRange(values.from, values.to) };
}
