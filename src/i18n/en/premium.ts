export const premium = {
  title: "Photic Premium",
  tagline: "Know the water before you leave the dock.",
  features: {
    temperature: "Sea surface temperature",
    chlorophyll: "Chlorophyll and plankton blooms",
    satellite: "Daily true-colour imagery",
    currents: "Ocean currents",
    history: "30 days of every layer",
    compare: "Compare up to four sites",
  },
  shortFeatures: {
    temperature: "Temperature",
    chlorophyll: "Chlorophyll",
    satellite: "True colour",
    currents: "Currents",
    history: "30-day history",
    compare: "Compare sites",
  },
  plans: {
    label: "Plans",
    loading: "Loading plans…",
    name: { year: "Yearly", month: "Monthly" },
    monthlyCost: "{{price}} a month",
    cancelAnyTime: "Cancel any time",
  },
  subscribe: {
    year: "Subscribe for {{price}} a year",
    month: "Subscribe for {{price}} a month",
  },
  purchasing: "Waiting for the store…",
  restore: "Restore purchases",
  restoring: "Restoring…",
  terms: { renewal: "Renews until cancelled.", freeLayers: "Visibility and depth stay free." },
  outcomes: {
    cancelled: "Purchase cancelled. You haven’t been charged.",
    purchaseFailed: "The purchase didn’t go through. Check your payment method.",
    awaitingApproval: "Premium unlocks as soon as the store approves your purchase.",
    restored: "Your subscription is restored.",
    nothingToRestore: "Nothing to restore. This store account has no active subscription.",
    restoreFailed: "The store can’t be reached. Check your connection and try again.",
  },
  subscribed: {
    title: "You’re subscribed",
    messageWithDate:
      "Everything is unlocked until {{date}}. Change or cancel your plan in your store account.",
    message: "Everything is unlocked. Change or cancel your plan in your store account.",
  },
  unavailable: {
    title: "Purchases are unavailable",
    message: "Premium isn’t on sale yet. Visibility, depth, sites and offline charts are free.",
    action: "Keep exploring",
  },
  unreachable: {
    title: "The store can’t be reached",
    message: "You need a connection to subscribe. Visibility and depth keep working.",
  },
} as const;
