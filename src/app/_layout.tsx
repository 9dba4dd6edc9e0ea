export { RenderErrorScreen as ErrorBoundary } from "@/src/lib/shell/error-screen";
export { RootLayout as default } from "@/src/lib/shell/root-layout";

// A screen opened by a link or a reminder has the tabs beneath it.
export const unstable_settings = { anchor: "(menu)" };
