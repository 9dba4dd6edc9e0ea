export { ErrorLogScreen as default } from "@/src/lib/settings/about/error-log-screen";
