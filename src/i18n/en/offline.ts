export const offline = {
  title: "Offline regions",
  badge: {
    cached: "Offline – showing cached data from {{date}}",
    empty: "Offline – no saved data yet",
  },
  areaName: "Around {{location}}",
  storage: {
    title: "Offline storage",
    ofCap: "of {{cap}}",
    downloads: "Downloads {{size}}",
    viewed: "Viewed {{size}}",
    change: "Change",
    changeLimit: "Change storage limit",
    limit: "Storage limit",
    explanation:
      "At the limit, the areas you viewed longest ago make way for new ones. Downloads are kept.",
    shrinkTitle: "Remove part of your downloads?",
    shrinkMessage:
      "Your downloads take up {{size}}. With a limit of {{cap}}, some of them will have gaps at sea.",
    shrinkConfirm: "Lower the limit",
  },
  empty: {
    title: "Take the chart to sea",
    message:
      "Areas you look at are saved as you go. Download a region to zoom in and get exact readings without a signal.",
    noDownloadsTitle: "No downloads yet",
    noDownloadsMessage: "A download holds more detail, and stays until you delete it.",
  },
  regions: {
    title: "Downloads",
    updateAll: "Update all",
    update: "Update",
    updateNamed: "Update {{name}}",
    retry: "Retry",
    retryNamed: "Retry {{name}}",
    cancelNamed: "Cancel download of {{name}}",
    progressNamed: "Downloading {{name}}",
    progress: "{{saved}} of {{expected}}",
    status: {
      ready: "{{date}} · {{size}} · Ready",
      outdated: "{{date}} · {{size}} · Out\u00A0of\u00A0date",
      queued: "Waiting to download",
      awaitingConnection: "Waiting for a signal",
      downloading: "Downloading",
      partial: "Incomplete · {{size}}",
      failed: "Download failed",
      storageFull: "Out of storage · {{size}}",
      updateFailed: "Update failed · {{date}} is still saved",
    },
    deleteTitle: "Delete {{name}}?",
    deleteMessage: "You will need a signal to see this area again.",
    refusalMessages: {
      noData: "Check your signal and try again shortly.",
      tooLarge:
        "With your premium layers it would be over {{limit}}. Zoom in and download a smaller area.",
      exceedsCap: "Raise the storage limit or delete another download, then try again.",
    },
  },
  viewed: {
    title: "Saved as you viewed them",
    overview: "Zoomed-out views",
    status: "Viewed {{date}} · {{size}}",
    showMore: "Show more",
    clear: "Clear",
    clearAll: "Clear viewed areas",
    clearTitle: "Clear all viewed areas?",
    clearMessage: "This frees {{size}}. Your downloads are kept.",
  },
  menu: {
    showOnChart: "Show on chart",
    update: "Update to the latest day",
    rename: "Rename",
  },
  name: { label: "Name", required: "Name required" },
  download: {
    title: "Download this view",
    titleWithSize: "Download this view · about\u00A0{{size}}",
    start: "Download",
    startLater: "Download when online",
    size: "Estimated size",
    contents: "{{date}} · {{layers}}",
    depth: "Depth",
    offlineNotice: "You’re offline. The download starts when the signal returns.",
    runningNotice: "Keep Photic open until it finishes. You can carry on using the chart.",
    readyNotice: "This area now works without a signal.",
    manage: "See all offline regions",
    zoomIn: "Zoom in",
    refusal: {
      noData: {
        title: "Nothing to download yet",
        message: "Photic hasn’t received any chart data. Check your signal and try again shortly.",
      },
      tooLarge: {
        title: "This area is too large",
        message:
          "It would take about {{size}}, and a download can be up to {{limit}}. Zoom in and try again.",
      },
      exceedsCap: {
        title: "Not enough room",
        message:
          "This view takes about {{size}}, which doesn’t fit beside your other downloads. Raise the limit or delete one.",
      },
    },
  },
} as const;
