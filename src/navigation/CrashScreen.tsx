import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { logger } from "@/services/logger";
import { Button } from "@/ui/Button";
import { StatusMessage } from "@/ui/StatusMessage";
import { useTheme } from "@/ui/theme";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  useEffect(() => {
    logger.error("a screen failed to render", error);
  }, [error]);

  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusMessage
        icon="warning"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
      >
        <Button label={t("common.actions.retry")} icon="refresh" onPress={retry} />
      </StatusMessage>
    </View>
  );
}
