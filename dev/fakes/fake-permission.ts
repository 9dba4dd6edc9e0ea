import type { Permission, PermissionSource } from "@/src/lib/platform/permission";

export class FakePermission implements PermissionSource {
  permissionStatus: Permission["status"] = "granted";
  /** The user's answer to the system's prompt. */
  promptAnswer: Permission["status"] = "granted";

  async getPermission(): Promise<Permission> {
    return { status: this.permissionStatus, canAskAgain: this.permissionStatus !== "denied" };
  }

  requestPermission(): Promise<Permission> {
    if (this.permissionStatus === "undetermined") this.permissionStatus = this.promptAnswer;
    return this.getPermission();
  }
}
