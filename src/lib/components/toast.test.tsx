import { act, fireEvent, screen } from "@testing-library/react-native";

import { loadTestApp, renderComponent } from "@/dev/testing/render-app";

import { saveWithRetryToast, showToast } from "./toast";

beforeEach(async () => renderComponent(await loadTestApp(), <></>));

test("a toast disappears by itself", () => {
  act(() => showToast("Copied"));
  expect(screen.getByText("Copied")).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(3_000));

  expect(screen.queryByText("Copied")).toBeNull();
});

test("a failed save can be retried from its toast", async () => {
  const save = jest.fn().mockRejectedValueOnce(new Error("disk full")).mockResolvedValue();
  saveWithRetryToast(save);

  fireEvent.press(await screen.findByRole("button", { name: "Retry" }));

  expect(save).toHaveBeenCalledTimes(2);
});
