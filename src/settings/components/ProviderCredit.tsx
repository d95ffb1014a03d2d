import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import { useStores } from "@/services/storesContext";
import type { Credit, CreditLink } from "@/settings/credits";
import { Icon } from "@/ui/Icon";
import { IconHeading } from "@/ui/IconHeading";
import { ListGroup } from "@/ui/ListGroup";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

const URL_PREFIX_PATTERN = /^https:\/\/(www\.)?/;

function LinkRow({ title, url }: CreditLink) {
  const { t } = useTranslation();
  const { dialogs } = useStores().services;

  function showLinkFailure(): void {
    dialogs.showNotice({
      title: t("settings.sources.linkFailure.title"),
      message: t("settings.sources.linkFailure.message", { url }),
    });
  }

  return (
    <Touchable
      role="link"
      aria-label={title}
      onPress={() => Linking.openURL(url).catch(showLinkFailure)}
      style={styles.link}
    >
      <View style={styles.linkTexts}>
        <Text variant="label" color="accent">
          {title}
        </Text>
        <Text variant="caption">{url.replace(URL_PREFIX_PATTERN, "")}</Text>
      </View>
      <Icon name="externalLink" size={18} color="textSecondary" />
    </Touchable>
  );
}

export function ProviderCredit({ provider, subject, icon, attribution, links }: Credit) {
  const { t } = useTranslation();
  return (
    <ListGroup>
      <View style={styles.summary}>
        <IconHeading
          icon={icon}
          title={provider}
          subtitle={t(`settings.sources.subjects.${subject}`)}
        />
        <Text variant="secondary" color="textPrimary">
          {attribution}
        </Text>
      </View>
      {links.map((link) => (
        <LinkRow key={link.url} {...link} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  linkTexts: { flex: 1 },
});
