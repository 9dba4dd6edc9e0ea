import Constants from "expo-constants";

import { getApiBaseUrl } from "./api-base-url";

jest.mock("expo-constants", () => ({ expoConfig: {} }));

test("a release uses the address that it was built with", () => {
  Constants.expoConfig = { extra: { apiBaseUrl: "https://api.example.com" } };

  expect(getApiBaseUrl()).toBe("https://api.example.com");
});

test("a development build uses the API on Metro's host", () => {
  Constants.expoConfig = { hostUri: "laptop.example:8081" };

  expect(getApiBaseUrl()).toBe("http://laptop.example:8000");
});

test("a release without an address names the missing setting", () => {
  Constants.expoConfig = {};

  expect(getApiBaseUrl).toThrow("API_BASE_URL");
});
