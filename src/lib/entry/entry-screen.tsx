import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { Screen, ScreenScrollView } from "@/src/lib/components/screen";
import { TopBar } from "@/src/lib/components/top-bar";
import { useMergedEntry } from "@/src/lib/lookup/use-entries";

import { EntryActions } from "./entry-actions";
import { EntryContent } from "./entry-content";
import { MissingEntryState } from "./missing-entry-state";

interface EntryScreenProps {
  headword: string;
  /** A route parameter, so that Compare can change it. */
  fieldId?: string;
}

export function EntryScreen({ headword, fieldId }: EntryScreenProps): ReactElement {
  const { entry, ...loadState } = useMergedEntry(headword);
  const [isHeadwordHidden, setIsHeadwordHidden] = useState(false);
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
          onFieldChange={selectField}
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

function selectField(fieldId: string | undefined): void {
  router.setParams({ fieldId });
}
