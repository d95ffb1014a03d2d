import { StyleSheet, View } from "react-native";
import { useSnapshot } from "valtio";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { RADII, SPACING, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { dialogQueue, type DialogButton } from "./browserDialogs";

function pressDialogButton(button: DialogButton): void {
  dialogQueue.shift();
  button.onPress?.();
}

export function BrowserDialogHost() {
  const { colors } = useTheme();
  const dialog = useSnapshot(dialogQueue).at(0);
  if (!dialog) return null;

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.backdrop }]}>
      <Card role="alertdialog" aria-label={dialog.title} style={styles.dialog}>
        <Text variant="headline">{dialog.title}</Text>
        <Text variant="secondary">{dialog.message}</Text>
        <View style={styles.buttons}>
          {dialog.buttons.map((button) => (
            <Touchable
              key={button.label}
              onPress={() => pressDialogButton(button)}
              style={[styles.button, { backgroundColor: colors.controlFill }]}
            >
              <Text variant="headline" color={button.isDestructive ? "danger" : "textPrimary"}>
                {button.label}
              </Text>
            </Touchable>
          ))}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: "center", justifyContent: "center", padding: SPACING.lg },
  dialog: {
    width: "100%",
    maxWidth: 310,
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingTop: 20,
    borderRadius: RADII.sheet,
  },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, marginTop: SPACING.md },
  button: { flexGrow: 1, alignItems: "center", padding: SPACING.md, borderRadius: RADII.pill },
});
