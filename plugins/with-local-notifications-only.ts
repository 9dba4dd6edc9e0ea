import { AndroidConfig, type ConfigPlugin, withEntitlementsPlist } from "expo/config-plugins";

/** Gradle merges these from Firebase Messaging and ShortcutBadger, which expo-notifications links. */
const PUSH_AND_BADGE_PERMISSIONS = [
  "com.google.android.c2dm.permission.RECEIVE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** Reminders are scheduled on the device, so the app needs neither push nor launcher badges. */
const withLocalNotificationsOnly: ConfigPlugin = (config) =>
  withEntitlementsPlist(
    AndroidConfig.Permissions.withBlockedPermissions(config, PUSH_AND_BADGE_PERMISSIONS),
    (mod) => {
      delete mod.modResults["aps-environment"];
      return mod;
    },
  );

export default withLocalNotificationsOnly;
