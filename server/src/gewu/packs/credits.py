"""Decides which sources a pack must credit."""

from collections.abc import Iterable

from gewu.catalogue.records import EntryRecord
from gewu.importers.content import EDITOR_SOURCE_ID
from gewu.importers.senses import CEDICT_SOURCE_ID, ECDICT_SOURCE_ID, NAER_SOURCE_ID

# These sources have no English definitions. The import adds WordNet's to their senses.
_CHINESE_ONLY_SOURCE_IDS = {ECDICT_SOURCE_ID, CEDICT_SOURCE_ID, NAER_SOURCE_ID}
_DEFINITION_SOURCE_ID = "wordnet"
# The import takes each accent from one of these, or derives it from the other.
_PHONETICS_SOURCE_IDS = {ECDICT_SOURCE_ID, "cmudict"}


def list_credited_source_ids(entries: Iterable[EntryRecord]) -> set[str]:
    source_ids: set[str] = set()
    for entry in entries:
        for sense in entry.senses:
            source_ids.add(sense.source_id)
            source_ids.update(example.source_id for example in sense.examples)
            if sense.gloss_en and sense.source_id in _CHINESE_ONLY_SOURCE_IDS:
                source_ids.add(_DEFINITION_SOURCE_ID)
            if (entry.ipa_uk or entry.ipa_us) and sense.source_id != EDITOR_SOURCE_ID:
                source_ids.update(_PHONETICS_SOURCE_IDS)
    return source_ids
