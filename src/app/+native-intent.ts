export { redirectSystemPath } from "@/src/lib/translation/share/share-routing";
