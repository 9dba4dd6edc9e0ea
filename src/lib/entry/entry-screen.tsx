import { type ReactElement, useState } from "react";

import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { TopBar } from "@/src/lib/components/top-bar";
import { useMergedEntry } from "@/src/lib/lookup/use-entries";

import { EntryActions } from "./entry-actions";
import { EntryContent } from "./entry-content";
import { MissingEntryState } from "./missing-entry-state";

interface EntryScreenProps {
  headword: string;
  initialFieldId?: string;
}

export function EntryScreen({ headword, initialFieldId }: EntryScreenProps): ReactElement {
  const { entry, ...loadState } = useMergedEntry(headword);
  const [isHeadwordHidden, setIsHeadwordHidden] = useState(false);
  const [fieldId, setFieldId] = useState(initialFieldId);
  const entries = entry?.entries ?? [];
  const leadingEntry = entries.find((candidate) => candidate.fieldId === fieldId) ?? entries[0];
  return (
    <Screen>
      <TopBar title={isHeadwordHidden ? entry?.headword : undefined}>
        {leadingEntry && <EntryActions entry={leadingEntry} />}
      </TopBar>
      {entry ? (
        <EntryContent
          entry={entry}
          fieldId={fieldId}
          onFieldChange={setFieldId}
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
