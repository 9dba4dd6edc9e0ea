import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { loadTestApp, renderComponent } from "@/dev/testing/render-app";

import { ConfirmDialog } from "./confirm-dialog";

async function renderDialog(onConfirm = () => Promise.resolve()) {
  const app = await loadTestApp();
  const onClose = jest.fn();
  renderComponent(
    app,
    <ConfirmDialog
      title="Delete plan?"
      message="Its progress goes with it."
      confirmLabel="Delete"
      onConfirm={onConfirm}
      onClose={onClose}
    />,
  );
  return { app, onClose };
}

test("the dialog closes after its action has succeeded", async () => {
  const { onClose } = await renderDialog();

  fireEvent.press(screen.getByRole("button", { name: "Delete" }));

  await waitFor(() => expect(onClose).toHaveBeenCalled());
});

test("the dialog stays open and shows the error when its action fails", async () => {
  const { onClose } = await renderDialog(() => Promise.reject(new Error("disk full")));

  fireEvent.press(screen.getByRole("button", { name: "Delete" }));

  expect(await screen.findByRole("alert")).toHaveTextContent(/That didn’t work/);
  expect(onClose).not.toHaveBeenCalled();
});

test("Android's back button closes the dialog", async () => {
  const { app, onClose } = await renderDialog();

  act(() => app.services.backHandler.pressBack());

  expect(onClose).toHaveBeenCalled();
});
