"""The published words and terms towards which speech and handwriting are biased."""

from collections.abc import Callable, Iterable, Iterator
from typing import Generic, NamedTuple, TypeVar

from sqlalchemy import select
from sqlalchemy.orm import Session

from gewu.catalogue.models import Dictionary, Entry
from gewu.packs.service import get_catalogue_revision

# An inflected form is looked up less often than its headword.
INFLECTION_FREQUENCY_PENALTY = 10
BATCH_SIZE = 5000

IndexT = TypeVar("IndexT")


class Term(NamedTuple):
    text: str
    # On the logarithmic scale of Entry.frequency.
    frequency: int
    ipa_us: str | None = None


class VocabularyCache(Generic[IndexT]):
    """Holds an index of the terms, and rebuilds it when the published catalogue has changed."""

    def __init__(
        self, session: Session, build_index: Callable[[Iterable[Term]], IndexT], min_frequency: int
    ) -> None:
        self._build_index = build_index
        self._min_frequency = min_frequency
        self._rebuild_index(session)

    def get_index(self, session: Session) -> IndexT:
        if get_catalogue_revision(session) != self._revision:
            self._rebuild_index(session)
        return self._index

    def _rebuild_index(self, session: Session) -> None:
        revision = get_catalogue_revision(session)
        self._index: IndexT = self._build_index(_read_terms(session, self._min_frequency))
        self._revision: str = revision


def _read_terms(session: Session, min_frequency: int) -> Iterator[Term]:
    """Yield the headwords of at least `min_frequency` and their inflections, with repetitions."""
    statement = (
        select(Entry.headword, Entry.frequency, Entry.ipa_us, Entry.inflections)
        .join(Dictionary)
        .where(Dictionary.is_published, ~Entry.is_suspected_misspelling)
        .where(Entry.frequency >= min_frequency)
        .execution_options(yield_per=BATCH_SIZE)
    )
    for headword, frequency, ipa_us, inflections in session.execute(statement):
        yield Term(headword, frequency, ipa_us)
        for inflection in inflections:
            yield Term(inflection["form"], frequency - INFLECTION_FREQUENCY_PENALTY)
