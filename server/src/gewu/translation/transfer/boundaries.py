"""Tells the commas and conjunctions between clauses from those within a list."""

from itertools import takewhile

from gewu.translation.tokens import CLAUSE_OPENER_TAGS, Tag
from gewu.translation.transfer.phrases import Phrase, Phrases

_INTRODUCTION_TAGS = (Tag.PREPOSITION, Tag.TO, Tag.PARTICIPLE, Tag.ADVERB)


def mark_clause_boundaries(phrases: Phrases) -> Phrases:
    marked: Phrases = []
    clause: Phrases = []
    for index, phrase in enumerate(phrases):
        is_boundary = _is_boundary(clause, phrase, phrases[index + 1 :])
        marked.append(phrase.add_features("clausal") if is_boundary else phrase)
        clause = [] if is_boundary or phrase.category is Tag.STOP else [*clause, phrase]
    return marked


def _is_boundary(clause: Phrases, phrase: Phrase, following: Phrases) -> bool:
    if phrase.category not in (Tag.COMMA, Tag.AND):
        return False
    if not clause:
        return True
    if not _has_finite_verb(clause):
        return phrase.category is Tag.COMMA and clause[0].category in _INTRODUCTION_TAGS
    innermost_clause = list(takewhile(lambda p: p.category not in CLAUSE_OPENER_TAGS, clause[::-1]))
    return _has_finite_verb(innermost_clause) and _starts_clause(phrase, following)


def _starts_clause(separator: Phrase, following: Phrases) -> bool:
    """Tell whether `following` starts with a subject and a finite verb."""
    end_tags = {Tag.COMMA, Tag.STOP, *CLAUSE_OPENER_TAGS}
    if separator.category is Tag.AND:
        end_tags.add(Tag.AND)
    words = takewhile(lambda phrase: phrase.category not in end_tags, following)
    clause = [phrase for phrase in words if phrase.category not in (Tag.ADVERB, Tag.AND)]
    return _has_finite_verb(clause) and not _has_finite_verb(clause[:1])


def _has_finite_verb(phrases: Phrases) -> bool:
    return any("finite" in phrase.features for phrase in phrases)
