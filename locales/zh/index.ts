import common from "./common.json";
import shell from "./shell.json";

export const zh = { common, shell };
