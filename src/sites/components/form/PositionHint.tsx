import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { formatPosition } from "@/i18n/coordinates";
import { parseCoordinate } from "@/sites/form/coordinateParser";
import { formatPositionFields, type SiteFormValues } from "@/sites/form/siteFormSchema";
import { InlineNotice } from "@/ui/InlineNotice";

/** Shows how the typed coordinates were read, or which notations are accepted. */
export function PositionHint() {
  const { t } = useTranslation();
  const [latText, lonText] = useWatch<SiteFormValues, ["lat", "lon"]>({ name: ["lat", "lon"] });
  const lat = parseCoordinate(latText, "lat");
  const lon = parseCoordinate(lonText, "lon");
  if ("error" in lat || "error" in lon) {
    return <InlineNotice icon="paste">{t("sites.form.positionHint")}</InlineNotice>;
  }

  const position = { lat: lat.degrees, lon: lon.degrees };
  const standardText = formatPositionFields(position);
  if (standardText.lat === latText && standardText.lon === lonText) return null;
  return (
    <InlineNotice icon="check">
      {t("sites.form.positionPreview", { position: formatPosition(position) })}
    </InlineNotice>
  );
}
