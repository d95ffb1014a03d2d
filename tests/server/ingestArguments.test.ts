import { parseIngestArguments } from "@server/ingestArguments";
import { expect, it } from "vitest";

const parseCommandLine = (commandLine: string) => parseIngestArguments(commandLine.split(" "));

it("lists the days of a range, oldest first", () => {
  expect(parseCommandLine("--layer vis --from 2024-02-28 --to 2024-03-01")).toEqual({
    kind: "days",
    layerId: "vis",
    dates: ["2024-02-28", "2024-02-29", "2024-03-01"],
  });
});

it("ingests one day when --to is omitted", () => {
  expect(parseCommandLine("--layer sst --from 2025-03-02").dates).toEqual(["2025-03-02"]);
});

it.each([
  ["--bbox -85,23,-79,27", [-85, 23, -79, 27]],
  ["--bbox=176,-19,-178,-16", [176, -19, -178, -16]],
])("parses %s", (option, box) => {
  expect(parseCommandLine(`--layer bathy ${option}`)).toEqual({ kind: "bathymetry", box });
});

it("parses --climatology", () => {
  expect(parseCommandLine("--climatology")).toEqual({ kind: "climatology" });
});

it.each([
  ["--from 2025-03-02", "--layer must be one of vis, sst, chl, truecolor, currents, bathy"],
  ["--layer wind", "received wind"],
  ["--layer vis", "--from must be a date as YYYY-MM-DD, received nothing"],
  ["--layer vis --from 2025-02-30", "--from must be a date as YYYY-MM-DD, received 2025-02-30"],
  ["--layer vis --from 2025-03-02 --to 2025-03-01", "must not be before --from 2025-03-02"],
  ["--layer vis --from 2023-01-01 --to 2025-01-01", "at most 366 days, received 732"],
  ["--layer vis --from 2025-03-02 --bbox 0,0,1,1", "--bbox cannot be combined with --layer vis"],
  ["--layer bathy --from 2025-03-02", "--from cannot be combined with --layer bathy"],
  ["--layer bathy --bbox 12,,22,44", 'received "12,,22,44"'],
  ["--layer bathy --bbox 12,44,22,35", 'received "12,44,22,35"'],
  ["--layer bathy --bbox", "--bbox must be WEST,SOUTH,EAST,NORTH"],
  ["--climatology --layer vis", "--layer cannot be combined with --climatology"],
  ["--layers vis", "Unknown option '--layers'"],
])("rejects %s", (commandLine, expectedMessage) => {
  expect(() => parseCommandLine(commandLine)).toThrow(expectedMessage);
});
