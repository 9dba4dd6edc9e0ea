"""The engine of /suggest."""

from sqlalchemy.orm import Session

from gewu.packs.refreshing_index import RefreshingIndex
from gewu.settings import Settings
from gewu.suggestions.glosses import shorten_gloss
from gewu.suggestions.queries import find_senses_with_forms, iterate_spellings
from gewu.suggestions.query_key import build_query_key
from gewu.suggestions.records import SenseRow
from gewu.suggestions.schemas import Suggestion, SuggestRequest, SuggestResponse
from gewu.suggestions.spelling_index import SpellingIndex, remove_improbable_corrections
from gewu.text.normalization import build_search_key

MAX_SUGGESTIONS = 10


class SuggestEngine:
    name = "edit-distance"

    def __init__(self, session: Session, settings: Settings) -> None:
        self._index = RefreshingIndex(session, settings, _load_index)

    def run(self, session: Session, request: SuggestRequest) -> SuggestResponse:
        typed = build_query_key(request.query)
        if not any(character.isalpha() for character in typed):
            return SuggestResponse(suggestions=[])
        corrections = self._index.get_index(session).rank_corrections(typed)
        search_keys = [correction.search_key for correction in corrections]

        # Reading the entries anew also drops those that a stale index still holds.
        senses = find_senses_with_forms(session, search_keys, request.field_ids)
        options = [(form, sense) for sense, forms in senses for form in forms]
        options_by_key: dict[str, tuple[str, SenseRow]] = {}
        for form, sense in sorted(options, key=lambda option: _get_sort_key(*option)):
            options_by_key.setdefault(build_search_key(form), (form, sense))

        # The cutoff follows the filters, so that a word of another field cannot set it.
        served_corrections = remove_improbable_corrections(
            [correction for correction in corrections if correction.search_key in options_by_key]
        )
        ranked_options = [options_by_key[search_key] for _, search_key in served_corrections]
        return SuggestResponse(
            suggestions=[
                Suggestion(text=form, short_gloss=shorten_gloss(sense.gloss_zh), **sense._asdict())
                for form, sense in ranked_options[:MAX_SUGGESTIONS]
            ]
        )


def _load_index(session: Session) -> SpellingIndex:
    return SpellingIndex(iterate_spellings(session))


def _get_sort_key(form: str, sense: SenseRow) -> tuple[bool, bool, int]:
    """Order the forms that share a search key: "network" precedes "net work"."""
    return sense.frequency == 0, form != sense.headword, -sense.frequency
