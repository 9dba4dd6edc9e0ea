"""Tells the commas and conjunctions between clauses from those within a list."""

from itertools import pairwise, takewhile

from gewu.translation.tokens import CLAUSE_OPENER_TAGS, NOUN_PHRASE_TAGS, Tag
from gewu.translation.transfer.phrases import Phrase, Phrases

_INTRODUCTION_TAGS = (Tag.PREPOSITION, Tag.TO, Tag.PARTICIPLE, Tag.GERUND, Tag.ADVERB)
_SUBJECT_TAGS = NOUN_PHRASE_TAGS | {Tag.PREPOSITION, Tag.AND}


def expand_absolute_clauses(phrases: Phrases) -> Phrases:
    """Read ", with steel costing more" as ", steel costs more"."""
    for index, (comma, marker) in enumerate(pairwise(phrases)):
        if comma.category is Tag.COMMA and marker.lemma == "with":
            subject = list(takewhile(lambda p: p.category in _SUBJECT_TAGS, phrases[index + 2 :]))
            match phrases[index + 2 + len(subject) :]:
                case [Phrase(category=Tag.GERUND | Tag.BE) as verb, *rest] if (
                    "finite" not in verb.features
                ):
                    return [*phrases[: index + 1], *subject, verb.add_features("finite"), *rest]
    return phrases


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
    if _closes_relative_clause(clause, phrase, following):
        return True
    innermost_clause = list(takewhile(lambda p: p.category not in CLAUSE_OPENER_TAGS, clause[::-1]))
    return _has_finite_verb(innermost_clause) and _starts_clause(phrase, following)


def _closes_relative_clause(clause: Phrases, separator: Phrase, following: Phrases) -> bool:
    """Find the second comma of "a pump, which moves oil, and a tank"."""
    tags = [phrase.category for phrase in [separator, *following[:2]]]
    is_relative = (Tag.COMMA, Tag.RELATIVE) in pairwise(phrase.category for phrase in clause)
    return is_relative and tags == [Tag.COMMA, Tag.AND, Tag.ARTICLE]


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
