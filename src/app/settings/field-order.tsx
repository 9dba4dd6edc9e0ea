export { FieldOrderScreen as default } from "@/src/lib/settings/field-order-screen";
