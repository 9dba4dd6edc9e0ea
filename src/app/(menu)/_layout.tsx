export { MenuLayout as default } from "@/src/lib/shell/menu-layout";
