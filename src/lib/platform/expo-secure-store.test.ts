import { setItemAsync } from "expo-secure-store";

import { createExpoSecureStore } from "./expo-secure-store";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
  setItemAsync: jest.fn(),
}));

test("a secret is stored so that a backup cannot carry it to another phone", async () => {
  await createExpoSecureStore().setItem("account", "secret");

  expect(setItemAsync).toHaveBeenCalledWith("account", "secret", {
    keychainAccessible: "this device only",
  });
});
