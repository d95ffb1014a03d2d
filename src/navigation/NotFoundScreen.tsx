import { useTranslation } from "react-i18next";
import { Button } from "@/ui/Button";
import { ScrollScreen } from "@/ui/Screen";
import { StatusMessage } from "@/ui/StatusMessage";
import { returnToChart } from "./returnToChart";

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <ScrollScreen title="">
      <StatusMessage
        icon="compass"
        title={t("common.notFound.title")}
        message={t("common.notFound.message")}
      >
        <Button label={t("common.notFound.openChart")} icon="map" onPress={returnToChart} />
      </StatusMessage>
    </ScrollScreen>
  );
}
