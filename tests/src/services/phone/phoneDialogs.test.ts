import { Alert } from "react-native";
import { phoneDialogs } from "@/services/phone/phoneDialogs";

function showConfirmation() {
  const alertSpy = jest.spyOn(Alert, "alert").mockImplementation();
  const answer = phoneDialogs.requestConfirmation({
    title: "Delete this site?",
    message: "Its history is removed too.",
    confirmLabel: "Delete",
    cancelLabel: "Cancel",
  });
  const [, , buttons, options] = alertSpy.mock.lastCall;
  return { answer, buttons, options };
}

it.each([
  [true, "destructive"],
  [false, "cancel"],
])("resolves to %s when the %s button is pressed", async (expectedAnswer, style) => {
  const { answer, buttons } = showConfirmation();

  buttons.find((button) => button.style === style).onPress();

  expect(await answer).toBe(expectedAnswer);
});

it("resolves to false when Android dismisses the alert", async () => {
  const { answer, options } = showConfirmation();

  options.onDismiss();

  expect(await answer).toBe(false);
});
