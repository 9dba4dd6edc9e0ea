import type { ReactElement } from "react";

import { SearchScreen } from "@/src/lib/search/search-screen";

export default function SearchRoute(): ReactElement {
  return <SearchScreen />;
}
