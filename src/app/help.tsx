export { HelpScreen as default } from "@/src/lib/feedback/help-screen";
