// A sheet is open while it is mounted. `onClose` asks its parent to unmount it.
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetProps,
} from "@gorhom/bottom-sheet";
import { useEffect, useRef, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { SlideOutDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SheetTitleBar } from "./SheetTitleBar";
import { FLOATING_SHADOW, RADII, SPACING, useTheme } from "./theme";
import { useBackButton } from "./useBackButton";

/** By default a drag in any direction moves the sheet, and on Android cancels a slider's drag. */
const DRAG_ACTIVATION_OFFSETS: [up: number, down: number] = [-12, 12];
const DRAG_FAILURE_OFFSETS: [left: number, right: number] = [-16, 16];

/** Keeps a sheet from stretching across a tablet. */
const MAX_SHEET_WIDTH = 560;

interface SheetProps extends PropsWithChildren {
  onClose(): void;
}

interface ModalSheetProps extends SheetProps {
  title: string;
  subtitle?: string;
}

type DetentProps = Pick<
  BottomSheetProps,
  "snapPoints" | "index" | "maxDynamicContentSize" | "animatedPosition" | "onChange"
>;

function Grabber() {
  const { colors } = useTheme();
  return <View style={[styles.grabber, { backgroundColor: colors.grabber }]} />;
}

function Background() {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.background, borderColor: colors.divider };
  return <View style={[StyleSheet.absoluteFill, styles.background, colorStyle]} />;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.actions.dismiss")}
      accessibilityHint=""
    />
  );
}

/** Keeps VoiceOver out of the screen below a modal sheet. */
function ModalContainer({ children }: PropsWithChildren) {
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

function SheetContent({ onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, SPACING.lg);
  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      onAccessibilityEscape={onClose}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </BottomSheetScrollView>
  );
}

function useCommonSheetProps(onClose: () => void) {
  useBackButton(onClose);
  const excessWidth = Math.max(useWindowDimensions().width - MAX_SHEET_WIDTH, 0);
  return {
    // The default groups the whole sheet into one accessibility element.
    accessible: false,
    enablePanDownToClose: true,
    activeOffsetY: DRAG_ACTIVATION_OFFSETS,
    failOffsetX: DRAG_FAILURE_OFFSETS,
    topInset: useSafeAreaInsets().top + SPACING.sm,
    style: { marginHorizontal: excessWidth / 2 },
    handleComponent: Grabber,
    backgroundComponent: Background,
  };
}

/** A sheet over the chart, as tall as its content. The chart above it stays interactive. */
export function Sheet({ onClose, children, ...detentProps }: SheetProps & DetentProps) {
  const commonProps = useCommonSheetProps(onClose);
  return (
    <Animated.View exiting={SlideOutDown} pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <BottomSheet {...commonProps} {...detentProps} onClose={onClose}>
        <SheetContent onClose={onClose}>{children}</SheetContent>
      </BottomSheet>
    </Animated.View>
  );
}

/** A sheet that dims and blocks the whole screen, native header included. */
export function ModalSheet({ title, subtitle, onClose, children }: ModalSheetProps) {
  const commonProps = useCommonSheetProps(onClose);
  const sheetRef = useRef<BottomSheetModal>(null);
  useEffect(() => {
    // A sheet rises only above the keyboard of its own fields, and would open behind any other.
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);
  return (
    <BottomSheetModal
      {...commonProps}
      ref={sheetRef}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      containerComponent={ModalContainer}
      onDismiss={onClose}
    >
      <SheetContent onClose={onClose}>
        <SheetTitleBar title={title} subtitle={subtitle} onClose={onClose} />
        {children}
      </SheetContent>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: "box-none" },
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: "none",
  },
  grabber: {
    alignSelf: "center",
    width: 36,
    height: 5,
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
