import { act, fireEvent, screen } from "@testing-library/react-native";
import { advanceTime } from "./renderApp";

export function getButton(name) {
  return screen.getByRole("button", { name });
}

export async function disconnectNetwork(network) {
  await act(async () => network.setConnected(false));
  await advanceTime();
}

export async function performAccessibilityAction(element, actionName) {
  fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
  await advanceTime();
}
