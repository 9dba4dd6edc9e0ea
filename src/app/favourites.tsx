export { FavouritesScreen as default } from "@/src/lib/favourites/list/favourites-screen";
