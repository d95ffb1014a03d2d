import { Alert } from "react-native";
import { phoneDialogs } from "@/services/phone/phoneDialogs";

function showConfirmation() {
  const alertSpy = jest.spyOn(Alert, "alert").mockImplementation();
  const confirmation = phoneDialogs.requestConfirmation({
    title: "Delete this site?",
    message: "Its history is removed too.",
    confirmLabel: "Delete",
    cancelLabel: "Cancel",
  });
  const [, , buttons, options] = alertSpy.mock.lastCall;
  return { confirmation, buttons, options };
}

it.each([
  [true, "destructive"],
  [false, "cancel"],
])("resolves to %s when the %s button is pressed", async (expectedResult, style) => {
  const { confirmation, buttons } = showConfirmation();

  buttons.find((button) => button.style === style).onPress();

  expect(await confirmation).toBe(expectedResult);
});

it("resolves to false when Android dismisses the alert", async () => {
  const { confirmation, options } = showConfirmation();

  options.onDismiss();

  expect(await confirmation).toBe(false);
});
