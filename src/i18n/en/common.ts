export const common = {
  actions: {
    cancel: "Cancel",
    close: "Close",
    delete: "Delete",
    dismiss: "Dismiss",
    done: "Done",
    edit: "Edit",
    ok: "OK",
    retry: "Try again",
    save: "Save",
  },
  layerNames: {
    vis: "Visibility",
    sst: "Temperature",
    chl: "Chlorophyll",
    truecolor: "True colour",
    currents: "Currents",
    bathy: "Bathymetry shading",
  },
  units: {
    metres: "m",
    feet: "ft",
    celsius: "°C",
    fahrenheit: "°F",
    metresPerSecond: "m/s",
    knots: "kn",
    kilometres: "km",
    miles: "mi",
    milligramsPerCubicMetre: "mg/m³",
    megabytes: "MB",
  },
  quantity: "{{value}} {{unit}}",
  detailSeparator: " · ",
  approximate: "≈ {{value}}",
  coordinate: "{{degrees}}°{{minutes}}′ {{hemisphere}}",
  roundedCoordinate: "{{degrees}}°\u00A0{{hemisphere}}",
  hemispheres: { north: "N", south: "S", east: "E", west: "W" },
  dates: {
    today: "today",
    yesterday: "yesterday",
    daysAgo: "{{dayCount}} days ago",
  },
  unreadableRecord: {
    title: {
      sites: "Your saved sites couldn’t be opened",
      settings: "Your settings couldn’t be opened",
      subscription: "Your subscription details couldn’t be opened",
      offlineData: "Some offline data couldn’t be opened",
    },
    message: {
      invalid:
        "The stored copy is damaged. Photic has kept it on this phone and is carrying on without it.",
      newerVersion:
        "A newer version of Photic saved this data. Nothing is lost: update the app to see or change it.",
      readError:
        "The phone’s storage didn’t respond. Nothing is lost: close Photic and open it again.",
    },
  },
  crash: {
    title: "Something went wrong",
    message: "Your sites and downloads are safe.",
  },
  notFound: {
    title: "This link leads nowhere",
    message: "It may be incomplete, or made by a newer version of Photic.",
    openChart: "Open the chart",
  },
} as const;
