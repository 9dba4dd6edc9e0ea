import type { ReactElement } from "react";

import { ShortcutRow } from "@/src/lib/components/shortcut-tile";
import { DailyTile } from "@/src/lib/daily/daily-tile";
import { FavouritesTile } from "@/src/lib/favourites/favourites-tile";
import { StudyScreen } from "@/src/lib/study/study-screen";

export default function StudyRoute(): ReactElement {
  return (
    <StudyScreen
      shortcuts={
        <ShortcutRow>
          <FavouritesTile />
          <DailyTile />
        </ShortcutRow>
      }
    />
  );
}
