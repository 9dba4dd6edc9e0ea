import { useQueries } from "@tanstack/react-query";
import { useState } from "react";

import { listDictionaryMatches } from "@/src/lib/dictionary/search-packs";
import { useInstalledPacks } from "@/src/lib/packs/use-packs";

import { annotateRow } from "./build-sections";
import type { LocalResults } from "./local-results";
import type { ResultSection } from "./sections";

interface ExpandedSections {
  sections: ResultSection[];
  expandDictionary: (dictionaryId: string) => void;
}

/** Replaces the preview of each expanded dictionary with all of its matches. */
export function useExpandedSections(
  { query, options, result }: LocalResults,
  sections: readonly ResultSection[],
): ExpandedSections {
  const { packs, packsKey } = useInstalledPacks();
  const [expandedIds, setExpandedIds] = useState<string[]>([]);

  async function listRows(dictionaryId: string) {
    if (result.queryType !== "wildcard") return listDictionaryMatches(packs, query, dictionaryId);
    // A wildcard result already holds all the rows within its cap.
    const rows = result.groups.flatMap((group) => group.rows);
    return rows.filter((row) => row.dictionaryId === dictionaryId);
  }

  const expansions = useQueries({
    queries: expandedIds.map((dictionaryId) => ({
      queryKey: ["dictionary-matches", query, dictionaryId, options.selectedFieldIds, packsKey],
      queryFn: async () => (await listRows(dictionaryId)).map(annotateRow),
      staleTime: Infinity,
    })),
  });

  return {
    sections: sections.map((section) => {
      if (section.kind !== "dictionary") return section;
      const rows = expansions[expandedIds.indexOf(section.dictionaryId)]?.data;
      return rows ? { ...section, rows } : section;
    }),
    expandDictionary: (id) => setExpandedIds((ids) => [...new Set([...ids, id])]),
  };
}
