import type { PermissionSource } from "@/src/lib/platform/permission";

const MEDIA_CONSTRAINTS = { camera: { video: true }, microphone: { audio: true } };

export function createBrowserPermission(name: keyof typeof MEDIA_CONSTRAINTS): PermissionSource {
  return {
    async getPermission() {
      const { state } = await navigator.permissions.query({ name });
      return {
        status: state === "prompt" ? "undetermined" : state,
        canAskAgain: state !== "denied",
      };
    },
    async requestPermission() {
      try {
        closeStream(await navigator.mediaDevices.getUserMedia(MEDIA_CONSTRAINTS[name]));
        return { status: "granted", canAskAgain: true };
      } catch {
        return { status: "denied", canAskAgain: false };
      }
    },
  };
}

export function closeStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}
