import common from "./common.json";
import shell from "./shell.json";

export const en = { common, shell };
