import Constants from "expo-constants";

const DEVELOPMENT_API_PORT = 8000;

/** Returns the build's API_BASE_URL or, in a development build, the API on Metro's host. */
export function getApiBaseUrl(): string {
  const configuredUrl: unknown = Constants.expoConfig?.extra?.apiBaseUrl;
  if (typeof configuredUrl === "string") return configuredUrl;

  const metroAddress = Constants.expoConfig?.hostUri;
  if (metroAddress === undefined) {
    throw new Error("API_BASE_URL was not set when this release was built");
  }
  return `http://${new URL(`http://${metroAddress}`).hostname}:${DEVELOPMENT_API_PORT}`;
}
