import { View, type ViewProps } from "react-native";
import { useTheme } from "./theme";

export function Divider({ style }: Pick<ViewProps, "style">) {
  const { colors } = useTheme();
  return <View style={[{ height: 1, backgroundColor: colors.divider }, style]} />;
}
