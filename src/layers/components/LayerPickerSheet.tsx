import { useTranslation } from "react-i18next";
import { ChartSheet, type ChartSheetProps } from "@/chart/components/ChartSheet";
import { ListGroup } from "@/ui/ListGroup";
import { SheetTitleBar } from "@/ui/SheetTitleBar";
import { DATED_LAYER_IDS } from "@core/layers";
import { BathymetryRow } from "./BathymetryRow";
import { OverlayRow } from "./OverlayRow";

export function LayerPickerSheet(sheetProps: ChartSheetProps) {
  const { t } = useTranslation();
  return (
    <ChartSheet {...sheetProps}>
      <SheetTitleBar title={t("layers.title")} onClose={sheetProps.onClose} />
      <ListGroup>
        {DATED_LAYER_IDS.map((layerId) => (
          <OverlayRow key={layerId} layerId={layerId} />
        ))}
      </ListGroup>
      <ListGroup>
        <BathymetryRow />
      </ListGroup>
    </ChartSheet>
  );
}
