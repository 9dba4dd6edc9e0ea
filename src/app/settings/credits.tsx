export { CreditsScreen as default } from "@/src/lib/settings/about/credits-screen";
