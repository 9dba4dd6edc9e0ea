export { LicencesScreen as default } from "@/src/lib/settings/about/licences-screen";
