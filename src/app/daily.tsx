export { DailyScreen as default } from "@/src/lib/daily/daily-screen";
