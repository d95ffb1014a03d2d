import { Stack } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "./theme";

interface ScreenProps extends PropsWithChildren {
  title: string;
  /** Only iOS has large titles. */
  hasLargeTitle?: boolean;
  /** `IconButton`s at the end of the native header. */
  headerActions?: ReactNode;
  /** The main action, fixed above the home indicator. */
  footer?: ReactNode;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  headerActions: { flexDirection: "row", alignItems: "center" },
  content: {
    // On iOS the scroll view extends under a large title, which covers about a fifth of it.
    ...(Platform.OS === "ios" ? { minHeight: "80%" } : { flexGrow: 1 }),
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

/** The props of a screen's scroll view or list. iOS collapses a large title only with them. */
export const SCREEN_SCROLL_PROPS = {
  contentInsetAdjustmentBehavior: "automatic",
  keyboardShouldPersistTaps: "handled",
  contentContainerStyle: styles.content,
} satisfies ScrollViewProps;

/** A native stack screen whose first child is its own list or scroll view. */
export function Screen(props: ScreenProps) {
  const { title, hasLargeTitle = true, headerActions, footer, children } = props;
  const insets = useSafeAreaInsets();
  const renderHeaderActions = () => <View style={styles.headerActions}>{headerActions}</View>;
  return (
    <View style={styles.screen}>
      <Stack.Screen
        options={{
          title,
          headerLargeTitleEnabled: hasLargeTitle && Platform.OS === "ios",
          headerRight: headerActions ? renderHeaderActions : undefined,
        }}
      />
      {children}
      {footer && <View style={[styles.footer, { marginBottom: insets.bottom }]}>{footer}</View>}
    </View>
  );
}

/** Without a footer it extends to the bottom edge, and its content ends above the home indicator. */
export function ScreenScrollView({
  hasFooter = false,
  children,
}: PropsWithChildren<{ hasFooter?: boolean }>) {
  const insets = useSafeAreaInsets();
  // On iOS, `contentInsetAdjustmentBehavior` adds the inset.
  const paddingBottom = SPACING.lg + (hasFooter || Platform.OS === "ios" ? 0 : insets.bottom);
  return (
    <ScrollView
      {...SCREEN_SCROLL_PROPS}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

/** A native stack screen that scrolls its children. */
export function ScrollScreen({ children, ...props }: ScreenProps) {
  return (
    <Screen {...props}>
      <ScreenScrollView hasFooter={Boolean(props.footer)}>{children}</ScreenScrollView>
    </Screen>
  );
}
