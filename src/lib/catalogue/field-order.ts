export { sortByFieldOrder } from "@/src/lib/dictionary/field-order";
