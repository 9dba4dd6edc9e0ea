export { ChooseFieldsScreen as default } from "@/src/lib/welcome/choose-fields-screen";
