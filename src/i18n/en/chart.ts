export const chart = {
  controls: {
    sites: "Sites",
    settings: "Settings",
    layers: "Layers",
    download: "Download this view",
    contours: "Contours",
    showIn3d: "Show in 3D",
    showIn2d: "Show in 2D",
    mode3d: "3D",
    mode2d: "2D",
    locate: "Show my position",
    compass: "Turn north up",
  },
  contourLabel: "Vis {{length}}",
  loading: "Loading chart",
  pageFailed: {
    title: "The chart didn’t load",
    message: "Your sites and downloads are safe. If it happens again, close some other apps.",
  },
  openSystemSettings: "Allow location",
  notices: {
    requesting: {
      title: "Find clear water near you",
      message:
        "Allow location to open the chart where you are. Long-press any spot for its visibility.",
    },
    denied: { title: "Location is off", message: "Drag and pinch to find your dive area." },
    searching: { title: "Finding your position", message: "The chart will move there." },
    timedOut: { title: "No position yet", message: "Check that location is on, under open sky." },
    nothingSaved: {
      title: "Connect once to get started",
      message: "Every area you view online stays on this phone.",
    },
    unpublished: {
      title: "The first day is on its way",
      message: "This layer will appear here as soon as it’s ready.",
    },
  },
} as const;
