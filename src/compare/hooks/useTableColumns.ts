import { useTranslation } from "react-i18next";
import { formatTemperature, formatVisibility } from "@/i18n/quantities";
import { useUnits } from "@/settings/hooks/useUnits";

/** A column's title carries the unit, so its cells hold only the figure. */
export function useTableColumns() {
  const { t } = useTranslation();
  const units = useUnits();
  return {
    visibility: {
      title: t("compare.visibilityColumn", { unit: formatVisibility(0, units).unit }),
      formatCell: (visM: number | null) =>
        visM === null ? null : formatVisibility(visM, units).value,
    },
    temperature: {
      title: formatTemperature(0, units).unit,
      formatCell: (sstC: number | null) =>
        sstC === null ? null : formatTemperature(sstC, units).value,
    },
  };
}
