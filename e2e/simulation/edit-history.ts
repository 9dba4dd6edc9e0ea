import { v5 as deriveUuid } from "uuid";

import { buildCard, buildPlan, buildWord } from "@/dev/fixtures/study-records";
import { CLOCK_TOLERANCE_MS } from "@/src/lib/sync/server-clock";
import type { UserData } from "@/src/lib/user-data/user-data";

import type { Edit } from "./schedules";

/** Each version carries the id of its edit in a field that sync does not interpret. */
const RECORD_FORMATS = {
  plans: {
    buildRecord: (id, editId, deleted) => buildPlan({ id, bookId: String(editId), deleted }),
    getEditId: (plan) => Number(plan.bookId),
  },
  cards: {
    buildRecord: (id, editId) => buildCard(id, { lapses: editId }),
    getEditId: (card) => card.lapses,
  },
  favourites: {
    buildRecord: (id, editId, deleted) => ({
      id,
      ...buildWord(id),
      sentence: String(editId),
      createdAt: new Date().toISOString(),
      deleted,
    }),
    getEditId: (favourite) => Number(favourite.sentence),
  },
};

interface RecordedEdit {
  collectionName: Edit["collectionName"];
  key: string;
  /** The edit that the device showed when this one replaced it. */
  replacedEditId: number | undefined;
  /** No version earlier than this may defeat the edit. */
  minimumWinnerTime: number;
}

/** Makes the edits of one schedule, and judges the outcome without the app's merge rule. */
export class EditHistory {
  private readonly keyNamespace = crypto.randomUUID();
  /** An edit's id is its index. */
  private readonly edits: RecordedEdit[] = [];

  async applyEdit(
    userData: UserData,
    { collectionName, keyIndex, isDeletion }: Edit,
  ): Promise<void> {
    const { buildRecord, getEditId } = RECORD_FORMATS[collectionName];
    const collection = userData[collectionName];
    const id = deriveUuid(String(keyIndex), this.keyNamespace);
    const record = buildRecord(id, this.edits.length, isDeletion);
    const key = collection.getKey(record);
    const replaced = collection.get(key);

    await collection.edit(() => [record]);

    const { updatedAt } = collection.get(key);
    this.edits.push({
      collectionName,
      key,
      replacedEditId: replaced && getEditId(replaced),
      minimumWinnerTime: updatedAt <= Date.now() ? updatedAt : Date.now() - CLOCK_TOLERANCE_MS,
    });
  }

  /** Returns the version that `userData` now has of the record of each edit. */
  listOutcomes(userData: UserData) {
    return this.edits.map(({ collectionName, key }) => userData[collectionName].get(key));
  }

  listViolations(userData: UserData): string[] {
    return this.listOutcomes(userData).flatMap((outcome, editId) => {
      const { collectionName, replacedEditId, minimumWinnerTime } = this.edits[editId];
      if (!outcome) return [`edit ${editId} is lost`];
      if (outcome.isPending) return [`edit ${editId} is still pending`];
      if (RECORD_FORMATS[collectionName].getEditId(outcome) === replacedEditId) {
        return [`the version that edit ${editId} replaced is back`];
      }
      return outcome.updatedAt < minimumWinnerTime ? [`edit ${editId} lost to an earlier one`] : [];
    });
  }
}
