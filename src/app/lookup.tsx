export { NotFoundScreen as default } from "@/src/lib/shell/not-found-screen";
