export { RecordScreen as default } from "@/src/lib/translation/history/record-screen";
