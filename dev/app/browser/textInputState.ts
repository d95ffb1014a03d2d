import { TextInput } from "react-native";

/** react-native-web has this function only under its old name. A sheet's text field calls it on blur. */
export function polyfillTextInputState(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}
