import { fireEvent, screen } from "expo-router/testing-library";

import { loadTestApp, renderApp } from "@/dev/testing/render-app";

test.each([
  ["Translate", "/translate"],
  ["Study", "/study"],
  ["Progress", "/progress"],
])("the %s tab opens %s", async (label, expectedPath) => {
  renderApp(await loadTestApp());

  fireEvent.press(await screen.findByLabelText(label));

  expect(screen).toHavePathname(expectedPath);
});

test("an unknown link offers the way to Search", async () => {
  renderApp(await loadTestApp(), "/missing");

  fireEvent.press(await screen.findByRole("button", { name: "Go to Search" }));

  expect(screen).toHavePathname("/");
});
