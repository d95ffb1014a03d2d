import { getLegendScale } from "@/layers/legends";

const listLabels = (...parameters) => getLegendScale(...parameters).ticks.map(({ label }) => label);

it.each([
  ["vis", "metric", ["0", "10", "20", "30", "40 m"]],
  ["vis", "imperial", ["0", "50", "100 ft"]],
  ["chl", "metric", ["0.01", "0.1", "1", "10 mg/m³"]],
  ["currents", "metric", ["0", "0.5", "1", "1.5", "2 m/s"]],
  ["currents", "imperial", ["0", "1", "2", "3 kn"]],
  ["bathy", "imperial", ["100", "1,000", "10,000 ft"]],
  ["truecolor", "metric", ["Sediment", "Algae", "Clear water"]],
])("labels the %s legend in %s units", (layerId, units, expectedLabels) => {
  expect(listLabels(layerId, units)).toEqual(expectedLabels);
});

it("labels a fitted temperature range in round degrees Fahrenheit", () => {
  expect(listLabels("sst", "imperial", { minimum: 24, maximum: 28 })).toEqual([
    "76",
    "78",
    "80",
    "82 °F",
  ]);
});

it("positions a label in feet at its value in metres", () => {
  expect(getLegendScale("vis", "imperial").ticks[2].fraction).toBeCloseTo(0.762);
});
