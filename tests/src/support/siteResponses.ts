import { addDays, listDates } from "@core/dataDates";
import { LATEST_DATE } from "./fakeServer";

/** `visibilitiesM` holds the last days, up to `LATEST_DATE`. The days before them have no data. */
export function createHistoryDays(visibilitiesM, visQuality = "satellite") {
  return listDates(addDays(LATEST_DATE, -29), LATEST_DATE).map((date, dayIndex) => {
    const visM = visibilitiesM.at(dayIndex - 30) ?? null;
    return visM === null
      ? { date, visM, visQuality: "none", sstC: null }
      : { date, visM, visQuality, sstC: 25 };
  });
}

export function createMonths(visibilitiesM) {
  return visibilitiesM.map((visM, monthIndex) => ({ month: monthIndex + 1, visM }));
}
