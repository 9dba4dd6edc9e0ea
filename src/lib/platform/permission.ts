/** The part of Expo's PermissionResponse that the app uses. */
export interface Permission {
  status: "undetermined" | "granted" | "denied";
  canAskAgain: boolean;
}

export interface PermissionSource {
  getPermission(): Promise<Permission>;
  /** Shows the system's prompt, unless the permission is granted or `canAskAgain` is false. */
  requestPermission(): Promise<Permission>;
}
