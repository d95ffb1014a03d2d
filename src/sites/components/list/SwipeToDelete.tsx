import { useRef, useState, type PropsWithChildren, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { MAX_CONTROL_FONT_SCALE, useTheme } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

const ACTION_WIDTH = 88;

/** Longer than any drag, so that a closed row leaves a rightward swipe to the back gesture. */
const UNREACHABLE_OFFSET = 10_000;

export type SwipeableRef = RefObject<SwipeableMethods | null>;

interface SwipeToDeleteProps extends PropsWithChildren {
  /** The accessibility label of the revealed button. */
  label: string;
  onOpen(swipeableRef: SwipeableRef): void;
  onDelete(): void;
}

export function SwipeToDelete({ label, onOpen, onDelete, children }: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleOpen(): void {
    setIsOpen(true);
    onOpen(swipeableRef);
  }

  const renderDeleteButton = (swipeable: SwipeableMethods) => (
    <Touchable
      aria-label={label}
      aria-hidden={!isOpen}
      onPress={() => {
        swipeable.close();
        onDelete();
      }}
      style={[styles.action, { backgroundColor: colors.danger }]}
    >
      <Icon name="delete" color="textOnDanger" />
      <Text variant="label" color="textOnDanger" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {t("common.actions.delete")}
      </Text>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      dragOffsetFromLeftEdge={isOpen ? undefined : UNREACHABLE_OFFSET}
      renderRightActions={(_progress, _translation, swipeable) => renderDeleteButton(swipeable)}
      onSwipeableWillOpen={handleOpen}
      onSwipeableWillClose={() => setIsOpen(false)}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH, alignItems: "center", justifyContent: "center" },
});
