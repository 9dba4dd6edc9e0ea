export { PacksScreen as default } from "@/src/lib/settings/offline-packs/packs-screen";
