export { ShareScreen as default } from "@/src/lib/translation/share/share-screen";
