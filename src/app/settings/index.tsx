export { SettingsScreen as default } from "@/src/lib/settings/settings-screen";
