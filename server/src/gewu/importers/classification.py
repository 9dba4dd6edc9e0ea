"""Assigns the senses of open sources to dictionaries, by rules/classification.toml."""

import re
from collections import defaultdict
from collections.abc import Collection
from pathlib import Path

from gewu.importers.content import ContentError
from gewu.importers.files import TomlModel
from gewu.importers.glosses import remove_notes
from gewu.importers.senses import LabeledSense
from gewu.importers.words import split_words

# The group of unlabeled senses, and the name that stands for all general English dictionaries.
GENERAL = "general"


class Group(TomlModel):
    labels: list[str]
    dictionary: str | None = None


class Rule(TomlModel):
    groups: list[str]
    chinese: re.Pattern[str]
    english: tuple[str, ...] = ()
    unless: re.Pattern[str] | None = None
    dictionary: str | None = None

    def matches_term(self, term: str) -> bool:
        return bool(self.chinese.search(term)) and not (self.unless and self.unless.search(term))


class ClassificationRules(TomlModel):
    groups: dict[str, Group]
    rules: list[Rule]
    wordnet_topics: dict[str, list[str]]


class Classifier:
    def __init__(self, rules: ClassificationRules) -> None:
        self._rules = rules.rules
        self._groups = rules.groups
        self._group_by_label = {
            label: name for name, group in rules.groups.items() for label in group.labels
        }
        # Rule indexes by group and English keyword; "" holds the rules that need no keyword.
        self._rule_indexes: dict[str, dict[str, list[int]]] = defaultdict(dict)
        for index, rule in enumerate(rules.rules):
            keywords = [*rule.english, *(f"{word}s" for word in rule.english)] or [""]
            for group in rule.groups:
                for keyword in keywords:
                    self._rule_indexes[group].setdefault(keyword, []).append(index)

    @property
    def subject_labels(self) -> Collection[str]:
        return self._group_by_label.keys()

    def classify_sense(self, sense: LabeledSense) -> str | None:
        """Return a dictionary id, GENERAL, or None if the sense is to be dropped."""
        group = self._group_by_label.get(sense.label, GENERAL)
        if group == GENERAL and not sense.headword.islower():
            # A name is not a term, whatever words it has: Port Said.
            return GENERAL
        indexes_by_keyword = self._rule_indexes[group]
        indexes: list[int] = []
        for keyword in indexes_by_keyword.keys() & ["", *split_words(sense.headword)]:
            indexes += indexes_by_keyword[keyword]
        first_term = remove_notes(sense.terms[0])
        for index in sorted(indexes):
            if self._rules[index].matches_term(first_term):
                return self._rules[index].dictionary
        return self._groups[group].dictionary


def read_classification_rules(
    content_directory: Path, dictionary_ids: Collection[str]
) -> ClassificationRules:
    path = content_directory / "rules/classification.toml"
    rules = ClassificationRules.read_file(path)
    targets = {rule.dictionary for rule in rules.rules}
    targets |= {group.dictionary for group in rules.groups.values()}
    groups = {GENERAL, *(group for rule in rules.rules for group in rule.groups)}
    if unknown := set(filter(None, targets)) - {GENERAL, *dictionary_ids}:
        raise ContentError(f"{path}: unknown dictionaries {sorted(unknown)}")
    if unknown := groups - rules.groups.keys():
        raise ContentError(f"{path}: undefined groups {sorted(unknown)}")
    return rules
