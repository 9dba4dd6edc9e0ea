"""The published words and terms towards which speech and handwriting are biased."""

from collections.abc import Iterator
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.orm import Session

from gewu.catalogue.models import Dictionary, Entry
from gewu.database import stream_rows

# An inflected form is looked up less often than its headword.
INFLECTION_FREQUENCY_PENALTY = 10


class Term(NamedTuple):
    text: str
    # On the logarithmic scale of Entry.frequency.
    frequency: int
    ipa_us: str | None = None


def iterate_terms(session: Session, min_frequency: int) -> Iterator[Term]:
    """Yield the headwords of at least `min_frequency` and their inflections, with repetitions."""
    statement = (
        select(Entry.headword, Entry.frequency, Entry.ipa_us, Entry.inflections)
        .join(Dictionary)
        .where(Dictionary.is_published, ~Entry.is_suspected_misspelling)
        .where(Entry.frequency >= min_frequency)
    )
    for headword, frequency, ipa_us, inflections in stream_rows(session, statement):
        yield Term(headword, frequency, ipa_us)
        for inflection in inflections:
            yield Term(inflection["form"], frequency - INFLECTION_FREQUENCY_PENALTY)
