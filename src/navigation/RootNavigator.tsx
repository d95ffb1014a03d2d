import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { isLiquidGlassAvailable } from "expo-glass-effect";
import { Stack } from "expo-router";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router/react-navigation";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { Platform } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { TEXT_STYLES, useTheme, type Theme } from "@/ui/theme";

const SCREEN_OPTIONS = {
  headerShadowVisible: false,
  headerBackButtonDisplayMode: "minimal",
  ...Platform.select({
    ios: { headerLargeTitleEnabled: true },
    default: {
      headerTitleStyle: { fontSize: TEXT_STYLES.value.fontSize, fontWeight: "700" as const },
    },
  }),
} as const;

function createNavigationTheme({ isDark, colors }: Theme) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.textPrimary,
      border: colors.divider,
    },
  };
}

export function RootNavigator() {
  const theme = useTheme();
  useEffect(() => SplashScreen.hide(), []);
  // A header with a large title is transparent by default, so content would scroll behind the
  // title. iOS 26 fades that content itself, and hides a large title that has a background.
  const backgroundColor = isLiquidGlassAvailable() ? undefined : theme.colors.background;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={createNavigationTheme(theme)}>
          <BottomSheetModalProvider>
            <StatusBar style="auto" />
            <Stack screenOptions={{ ...SCREEN_OPTIONS, headerStyle: { backgroundColor } }}>
              <Stack.Screen name="index" options={{ headerShown: false }} />
              <Stack.Screen
                name="paywall"
                options={{ headerShown: false, animation: "slide_from_bottom" }}
              />
            </Stack>
          </BottomSheetModalProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
