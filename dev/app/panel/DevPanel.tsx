import { useState } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { RADII, SPACING, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import type { FakeBilling } from "../billing/fakeBilling";
import { BillingCommands } from "./BillingCommands";

interface DevPanelProps {
  fakeBilling: FakeBilling;
  onReset(): void;
}

export function DevPanel({ fakeBilling, onReset }: DevPanelProps) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  return (
    <>
      <Touchable aria-label="Open dev panel" onPress={() => setIsOpen(true)} style={styles.handle}>
        <View style={[styles.handleBar, { backgroundColor: colors.grabber }]} />
      </Touchable>
      <Modal transparent visible={isOpen} onRequestClose={closePanel}>
        <ScrollView
          style={{ backgroundColor: colors.backdrop }}
          contentContainerStyle={styles.backdrop}
        >
          <Card style={styles.panel}>
            <View style={styles.titleBar}>
              <Text role="heading" variant="value">
                Dev panel
              </Text>
              <IconButton
                icon="close"
                label="Close dev panel"
                fill="controlFill"
                onPress={closePanel}
              />
            </View>
            <BillingCommands fakeBilling={fakeBilling} />
            <Button variant="plain" icon="delete" label="Reset app data" onPress={onReset} />
          </Card>
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  // The handle is as wide as the screens' margin, so it covers no control.
  handle: {
    position: "absolute",
    top: "36%",
    right: 0,
    width: SPACING.lg,
    alignItems: "center",
    paddingVertical: SPACING.lg,
  },
  handleBar: { width: 5, height: 36, borderRadius: RADII.pill },
  backdrop: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACING.lg },
  panel: { width: "100%", maxWidth: 400, gap: SPACING.md, borderRadius: RADII.panel },
  titleBar: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
