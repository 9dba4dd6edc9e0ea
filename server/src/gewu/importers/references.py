"""Points word books and daily items at the entry that kept a glossary row."""

from collections.abc import Iterable, Mapping, Sequence
from itertools import zip_longest
from typing import TypeVar

from gewu.importers.content import EntryReference
from gewu.importers.merging import has_term
from gewu.importers.senses import Sense

Item = TypeVar("Item")


def locate_sense(
    sense: Sense, merged_senses: Sequence[Sense], field_ids: Mapping[str, str]
) -> EntryReference:
    """Return the entry that holds `sense`, which merging may have moved within its field."""
    candidates = [
        merged
        for merged in merged_senses
        if field_ids[merged.dictionary_id] == field_ids[sense.dictionary_id]
        and has_term(merged, sense.terms[0])
    ]
    holder = next((merged for merged in candidates if merged.pos == sense.pos), candidates[0])
    return EntryReference(holder.dictionary_id, holder.headword)


def interleave_lists(lists: Iterable[Sequence[Item]]) -> list[Item]:
    """Take the first item of each list, then the second of each, and so on."""
    return [item for items in zip_longest(*lists) for item in items if item is not None]
