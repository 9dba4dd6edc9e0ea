"""Rewrite rules over a list of phrases.

A pattern is a regular expression whose atoms are phrases. `NP` matches by category, `VP:finite`
also by feature, and `PP=of` also by lemma; `/` separates alternatives, as in `PP=in/on`.
"""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from functools import cached_property

from gewu.translation.chinese import fill_template
from gewu.translation.tokens import Tag
from gewu.translation.transfer.phrases import Chunk, Phrase, PhraseFeature, Phrases, join_phrases

# In phrases. Keeps the time linear in the length of a sentence.
MAX_MATCH_LENGTH = 60

_ATOM = re.compile(r"([A-Z][A-Z_/]*)((?:[:=][a-z_/]+)*)")
_CONDITION = re.compile(r"([:=])([a-z_/]+)")

# Takes the phrases of each group of the pattern.
PhraseBuilder = Callable[..., Phrase]


@dataclass(frozen=True)
class Rule:
    """Replaces the phrases that `pattern` matches with the one that `build_phrase` returns."""

    name: str
    pattern: str
    build_phrase: PhraseBuilder

    @cached_property
    def regex(self) -> re.Pattern[str]:
        return re.compile(_ATOM.sub(_compile_atom, self.pattern), re.VERBOSE)


def _compile_atom(atom: re.Match[str]) -> str:
    conditions = "".join(
        rf"(?=[^>]*{operator}(?:{values})\ )" for operator, values in _CONDITION.findall(atom[2])
    )
    return rf"(?:<(?:{atom[1]})\ {conditions}[^>]*>)".replace("/", "|")


def use_template(
    template: str,
    category: Tag | Chunk | None = None,
    *,
    head: int = 0,
    feature: PhraseFeature | None = None,
) -> PhraseBuilder:
    """Build a phrase whose text is `template`, in which `{0}` is the pattern's first group.

    `{0_dependent}` is that group without its preposition or subordinator. The phrase inherits its
    other attributes from the group at index `head`.
    """

    def build_phrase(*groups: Phrases) -> Phrase:
        texts = {str(index): join_phrases(group) for index, group in enumerate(groups)}
        texts |= {f"{index}_dependent": g[0].dependent for index, g in enumerate(groups) if g}
        phrase = groups[head][0]
        body = fill_template(template, **texts)
        phrase = replace(phrase, category=category or phrase.category, prefix="", body=body)
        return phrase.add_features(feature) if feature else phrase

    return build_phrase


def rewrite_forward(phrases: Phrases, rules: Sequence[Rule]) -> Phrases:
    """Apply `rules` from left to right, so that each takes the longest run of words."""
    index = 0
    while index < len(phrases):
        phrases = phrases[:index] + _rewrite_start(phrases[index:], rules)
        index += 1
    return phrases


def rewrite_backward(phrases: Phrases, rules: Sequence[Rule]) -> Phrases:
    """Apply `rules` from right to left, so that a modifier is complete before it is attached."""
    rewritten: Phrases = []
    for phrase in reversed(phrases):
        rewritten = _rewrite_start([phrase, *rewritten], rules)
    return rewritten


def _rewrite_start(phrases: Phrases, rules: Sequence[Rule]) -> Phrases:
    """Apply the first rule that matches at the start of `phrases`, until none does."""
    while True:
        labels = "".join(phrase.label for phrase in phrases[:MAX_MATCH_LENGTH])
        for rule in rules:
            if match := rule.regex.match(labels):
                phrases = _replace_match(phrases, rule, match)
                break
        else:
            return phrases


def _replace_match(phrases: Phrases, rule: Rule, match: re.Match[str]) -> Phrases:
    def count_phrases(offset: int) -> int:
        return match.string.count("<", 0, max(offset, 0))

    groups = [
        phrases[count_phrases(match.start(number)) : count_phrases(match.end(number))]
        for number in range(1, rule.regex.groups + 1)
    ]
    return [rule.build_phrase(*groups), *phrases[count_phrases(match.end()) :]]
