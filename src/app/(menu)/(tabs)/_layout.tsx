export { TabLayout as default } from "@/src/lib/shell/tab-layout";
