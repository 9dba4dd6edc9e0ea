// The build of sql.js with its WebAssembly inlined has the same API as the main one.
declare module "sql.js/dist/sql-wasm-inline.js" {
  export { default } from "sql.js";
}
