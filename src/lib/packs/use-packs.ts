import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { Dictionary } from "@/src/lib/catalogue/catalogue";
import { useCatalogue } from "@/src/lib/catalogue/use-catalogue";
import { type Pack, sortPacks } from "@/src/lib/dictionary/pack";
import { createRequiredContext } from "@/src/lib/hooks/create-required-context";
import { useFieldOrder } from "@/src/lib/user-data/use-preferences";

import type { PackManager } from "./pack-manager";
import type { PackState } from "./pack-store";
import { type PackSummary, summarizePacks } from "./pack-summary";

export const [PackManagerContext, usePackManager] =
  createRequiredContext<PackManager>("PackManagerContext");

export function usePackState<Slice>(selectSlice: (state: PackState) => Slice): Slice {
  return useStore(usePackManager().store.state, selectSlice);
}

/** The progress of other packs does not re-render the caller. */
export function usePackSummary(dictionaries: readonly Dictionary[]): PackSummary {
  return usePackState(useShallow((state) => summarizePacks(dictionaries, state)));
}

export interface InstalledPacks {
  /** In the user's field order. */
  packs: readonly Pack[];
  /** Identifies `packs`, their versions and their order, for use in a query key. */
  packsKey: string;
}

export function useInstalledPacks(): InstalledPacks {
  const installed = usePackState((state) => state.installed);
  const revision = usePackState((state) => state.installedRevision);
  const fieldOrder = useFieldOrder();
  return useMemo(() => {
    const packs = Array.from(installed.values(), ({ pack }) => pack);
    return { packs: sortPacks(packs, fieldOrder), packsKey: [revision, ...fieldOrder].join() };
  }, [installed, revision, fieldOrder]);
}

/** Returns a function that downloads those of `dictionaryIds` that are missing or outdated. */
export function useDownloadDictionaries(): (dictionaryIds: readonly string[]) => void {
  const packManager = usePackManager();
  const dictionaries = useCatalogue().value?.dictionaries ?? [];
  return (dictionaryIds) => {
    const missingDictionaries = dictionaries.filter(
      ({ id, checksum }) =>
        dictionaryIds.includes(id) && packManager.store.getInstalledPack(id)?.checksum !== checksum,
    );
    void packManager.downloadPacks(missingDictionaries);
  };
}
