export { SearchScreen as default } from "@/src/lib/search/search-screen";
