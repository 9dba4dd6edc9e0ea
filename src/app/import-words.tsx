export { ImportScreen as default } from "@/src/lib/word-list/import-screen";
