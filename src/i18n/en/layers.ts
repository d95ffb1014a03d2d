export const layers = {
  title: "Layers",
  opacity: "Opacity",
  opacityOf: "{{layerName}} opacity",
  percent: "{{percent}}%",
  locked: "Premium",
  noDataYet: "No data yet",
  legend: "Colour scale: {{labels}}",
  trueColor: { sediment: "Sediment", algae: "Algae", clearWater: "Clear water" },
  dateChip: "Date: {{date}}",
  lockedDay: "{{date}}, Premium",
  unpublishedDay: "{{date}}, no data",
} as const;
