import { readFileSync } from "node:fs";
import { countBy, pick, range, uniqBy } from "es-toolkit";
import * as fc from "fast-check";
import { createGpxDocument } from "@/sites/gpx/gpxExport";
import { importGpx } from "@/sites/gpx/gpxImport";
import { getNameKey, siteSchema } from "@/sites/siteSchema";
import { createSite, createSites, MARKUP_NAME } from "@tests/support/sites";
import { openSiteStore } from "./openSiteStore";

const PLOTTER_GPX = readFileSync("tests/src/sites/fixtures/plotter.gpx", "utf8");

const pickDraft = (site) => pick(site, ["name", "notes", "lat", "lon"]);
const createWaypoint = (content) => `<wpt lat="1" lon="2">${content}</wpt>`;

async function importText(text, savedSites = []) {
  const store = await openSiteStore(savedSites);
  const result = await importGpx({ sizeBytes: text.length, readText: async () => text }, store);
  return { ...result, sites: store.state.sites };
}

const importElements = (elements, savedSites) => importText(`<gpx>${elements}</gpx>`, savedSites);

describe("import", () => {
  it("adds the waypoints of a file with a BOM, CRLF, CDATA, extensions and tracks", async () => {
    const { sites } = await importText(PLOTTER_GPX);

    expect(sites.map(pickDraft)).toEqual([
      { name: "007", notes: "Second mooring ball.\nBest on the flood.", lat: 24.84, lon: -80.552 },
      { name: "Cañón & <Wall>", notes: "Café at the pier", lat: 20.35, lon: -87.03 },
    ]);
  });

  it("reports each skipped waypoint with its reason", async () => {
    expect((await importText(PLOTTER_GPX)).skipped).toEqual([
      { waypointNumber: 3, name: "007", reason: "nameTaken" },
      { waypointNumber: 4, name: "Bad fix", reason: "invalidPosition" },
    ]);
  });

  it("reads elements with a namespace prefix", async () => {
    const text = `<g:gpx><g:wpt lat='1' lon='2'><g:name>Reef</g:name></g:wpt ></g:gpx>`;

    expect((await importText(text)).sites).toMatchObject([{ name: "Reef", lat: 1, lon: 2 }]);
  });

  it("ignores a waypoint inside a comment", async () => {
    expect((await importElements(`<!-- ${createWaypoint("")} -->`)).sites).toEqual([]);
  });

  it("does not end a waypoint at an end tag inside CDATA", async () => {
    const { sites } = await importElements(createWaypoint("<name>A <![CDATA[</wpt>]]></name>"));

    expect(sites[0].name).toBe("A </wpt>");
  });

  it("names an unnamed waypoint by its position", async () => {
    const { sites } = await importElements(`<wpt lat="-0,5" lon="130.1"/>`);

    expect(sites[0].name).toBe("0°30.00′ S, 130°06.00′ E");
  });

  it("keeps both a description and a different comment", async () => {
    const { sites } = await importElements(createWaypoint("<cmt>18 m</cmt><desc>Wreck</desc>"));

    expect(sites[0].notes).toBe("Wreck\n18 m");
  });

  it("truncates notes of 501 characters and reports it", async () => {
    const { added } = await importElements(createWaypoint(`<desc>${"a".repeat(501)}</desc>`));

    expect(added).toMatchObject([{ isTruncated: true, draft: { notes: `${"a".repeat(499)}…` } }]);
  });

  it.each([
    [`<wpt lat="" lon="2"/>`, "invalidPosition"],
    [`<wpt lon="2"/>`, "invalidPosition"],
    [`<wpt lat="12abc" lon="2"/>`, "invalidPosition"],
    [createWaypoint(`<name>${"a".repeat(61)}</name>`), "nameTooLong"],
    [createWaypoint("<name>Ca\uFFFDon</name>"), "notUtf8"],
    [createWaypoint("<name>A</name><name>B</name>"), "malformed"],
  ])("skips %s as %s", async (element, reason) => {
    expect(await importElements(element)).toMatchObject({ sites: [], skipped: [{ reason }] });
  });

  it("leaves a saved site with the same name unchanged", async () => {
    const site = createSite(0, { name: "Reef" });

    const { sites } = await importElements(createWaypoint("<name>REEF</name>"), [site]);

    expect(sites).toEqual([site]);
  });

  it("skips every waypoint past 200 sites", async () => {
    const elements = range(1100).map((index) => createWaypoint(`<name>Mark ${index}</name>`));

    const { skipped } = await importElements(elements.join(""), createSites(198));

    expect(countBy(skipped, ({ reason }) => reason)).toEqual({ overLimit: 1098 });
  });

  it.each([
    ["an empty file", "", "empty"],
    ["KML", "<kml><Placemark/></kml>", "notGpx"],
    ["a truncated file", PLOTTER_GPX.slice(0, -200), "truncated"],
    ["a waypoint without an end tag", `<gpx><wpt lat="1" lon="2"></gpx>`, "truncated"],
    ["UTF-16", Buffer.from(PLOTTER_GPX, "utf16le").toString(), "notUtf8"],
  ])("refuses %s", async (_description, text, failure) => {
    expect(await importText(text)).toEqual({ failure, sites: [] });
  });

  it("refuses a file over 20 MB without reading it", async () => {
    const document = { sizeBytes: 20_000_001, readText: jest.fn() };

    const result = await importGpx(document, await openSiteStore());

    expect(result).toEqual({ failure: "tooLarge" });
    expect(document.readText).not.toHaveBeenCalled();
  });
});

describe("export", () => {
  it("escapes markup in a name", () => {
    expect(createGpxDocument([createSite(0, { name: MARKUP_NAME })]).text).toContain(
      "<name>&lt;/script&gt;&lt;b&gt;&quot;Diver&apos;s&quot; &amp; co</name>",
    );
  });

  it("writes a small coordinate without an exponent", () => {
    const { text } = createGpxDocument([createSite(0, { lat: -1.5e-7 })]);

    expect(text).toContain('lat="-0.00000015"');
  });

  it("reproduces every name, note and coordinate when it is imported", async () => {
    const markupArbitrary = fc.constantFrom(
      ...[MARKUP_NAME, "007", "&amp;", "&#65;", "]]>", "<!--", "</wpt>", " ", "\r\n", "\t", "$&"],
    );
    const characterArbitrary = fc.string({ unit: "binary", minLength: 1, maxLength: 1 });
    const textArbitrary = fc.string({ unit: fc.oneof(markupArbitrary, characterArbitrary) });
    // Adding 0 turns -0, which JSON cannot store, into 0.
    const createDegreesArbitrary = (limit) =>
      fc.double({ min: -limit, max: limit, noNaN: true }).map((degrees) => degrees + 0);
    const draftArbitrary = fc.record({
      name: textArbitrary,
      notes: textArbitrary,
      lat: createDegreesArbitrary(90),
      lon: createDegreesArbitrary(180),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(draftArbitrary), async (drafts) => {
        const validSites = drafts.flatMap(
          (draft, index) => siteSchema.safeParse(createSite(index, draft)).data ?? [],
        );
        const exportedSites = uniqBy(validSites, (site) => getNameKey(site.name));

        const { sites } = await importText(createGpxDocument(exportedSites).text);

        expect(sites.map(pickDraft)).toEqual(exportedSites.map(pickDraft));
      }),
    );
  });
});
