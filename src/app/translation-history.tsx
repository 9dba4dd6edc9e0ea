export { HistoryScreen as default } from "@/src/lib/translation/history/history-screen";
