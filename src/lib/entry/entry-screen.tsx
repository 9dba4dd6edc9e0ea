import { type ReactElement, useState } from "react";

import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { TopBar } from "@/src/lib/components/top-bar";
import { useMergedEntry } from "@/src/lib/lookup/use-entries";

import { EntryContent } from "./entry-content";
import { MissingEntryState } from "./missing-entry-state";

interface EntryScreenProps {
  headword: string;
  initialFieldId?: string;
}

export function EntryScreen({ headword, initialFieldId }: EntryScreenProps): ReactElement {
  const { entry, ...loadState } = useMergedEntry(headword);
  const [isHeadwordHidden, setIsHeadwordHidden] = useState(false);
  return (
    <Screen>
      <TopBar title={isHeadwordHidden ? entry?.headword : undefined} />
      {entry ? (
        <EntryContent
          entry={entry}
          initialFieldId={initialFieldId}
          onHeadwordHiddenChange={setIsHeadwordHidden}
        />
      ) : (
        <ScreenScrollView>
          <MissingEntryState headword={headword} loadState={loadState} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
