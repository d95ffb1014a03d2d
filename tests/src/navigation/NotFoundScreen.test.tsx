import { screen } from "@testing-library/react-native";
import { renderApp } from "@tests/src/support/renderApp";
import { getButton } from "@tests/src/support/screenActions";

it("explains an unknown link", async () => {
  await renderApp({ url: "/unknown" });

  expect(screen.getByText("This link leads nowhere")).toBeOnTheScreen();
});

it("leads from an unknown link to the chart", async () => {
  const { user, getPathname } = await renderApp({ url: "/unknown" });

  await user.press(getButton("Open the chart"));

  expect(getPathname()).toBe("/");
});
