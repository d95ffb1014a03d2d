export const settings = {
  title: "Settings",
  premiumStatus: { free: "See plans", until: "Until {{date}}", active: "Active" },
  units: { title: "Units", metric: "Metric", imperial: "Imperial" },
  version: "Photic {{version}}",
  disclaimer: "Estimates only. Not for navigation.",
  sources: {
    title: "Data sources",
    linkFailure: { title: "The link couldn’t be opened", message: "Open {{url}} in a browser." },
    subjects: {
      ocean: "Visibility, temperature, chlorophyll and currents",
      imagery: "True colour",
      depth: "Depth and the 3D seabed",
      coastlines: "Coastlines",
      towns: "Town names",
      reports: "Diver reports of visibility",
    },
  },
  visibility: {
    headerTitle: "About visibility",
    title: "How visibility is estimated",
    method:
      "Every day, satellites measure the colour of the sea. The colour tells how deep a painted disc could sink before it vanished. Photic adds a fifth to that depth to estimate how far you can see, up to {{maximum}}.",
    scale: {
      title: "The chart’s colours",
      silty: "Silty",
      murky: "Murky",
      fair: "Fair",
      clear: "Clear",
      superb: "Superb",
    },
    reports: {
      title: "Divers often see less",
      estimate: "Photic says {{visibility}}",
      source: "From Reef Life Survey dives. The range doesn’t hold below {{minimum}}.",
    },
    limitsTitle: "Good to know",
    cellSize: { metric: "4 km", imperial: "2.5 miles" },
    limits: {
      surface: {
        title: "It’s the surface water",
        message: "Below a thermocline or near a silty bottom, it can be better or worse.",
      },
      cells: {
        title: "One figure for {{cellSize}}",
        message: "It’s the average of a square of sea. A single cove can differ.",
      },
      shore: {
        title: "“≈” means filled in",
        message: "Beside a shore or a cloud, the figure is borrowed from the water nearby.",
      },
      cloud: {
        title: "Cloud hides the sea",
        message:
          "You get the last clear look, up to {{dayCount}} days old, with its date. After a storm, check that date.",
      },
      shallows: {
        title: "Shallows can mislead",
        message: "Where the satellite sees the bottom, sand and reef can skew the figure.",
      },
      tides: {
        title: "Tides aren’t included",
        message: "Visibility and currents are one value a day. Check local tide tables too.",
      },
    },
    safety: "Not for navigation. Always judge the conditions on site.",
  },
} as const;
