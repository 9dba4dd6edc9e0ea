"""Compares the model-written glossary with the human-made sources."""

import csv
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from pathlib import Path

from gewu.importers.classification import Classifier, read_classification_rules
from gewu.importers.content import SourcePaths
from gewu.importers.definitions import read_dictionaries
from gewu.importers.glossary import GlossaryRow, read_glossary
from gewu.importers.glosses import TERM_SEPARATOR, normalize_term
from gewu.importers.lexicon import read_open_sources
from gewu.importers.sources.wordnet import read_wordnet


@dataclass(frozen=True, slots=True)
class Comparison:
    row: GlossaryRow
    terms_by_source: dict[str, list[str]]

    def agrees_with(self, source_id: str) -> bool:
        glossary_terms = set(map(normalize_term, self.row.sense.terms))
        return not glossary_terms.isdisjoint(map(normalize_term, self.terms_by_source[source_id]))

    @property
    def has_agreement(self) -> bool:
        return any(map(self.agrees_with, self.terms_by_source))


def compare_glossary(paths: SourcePaths) -> Iterator[Comparison]:
    """Yield each glossary row that a source can be compared with.

    A word is compared within its own field, since it means something else in others. A phrase is
    compared with every sense that the sources have for it.
    """
    directory = paths.content_directory
    field_ids = {dictionary.id: dictionary.field_id for dictionary in read_dictionaries(directory)}
    classifier = Classifier(read_classification_rules(directory, field_ids))
    rows = read_glossary(directory, list(field_ids))
    wordnet = read_wordnet(paths.wordnet_directory)
    _, open_senses = read_open_sources(paths, [row.sense for row in rows], classifier, wordnet)
    senses_by_headword = defaultdict(list)
    for sense in open_senses:
        senses_by_headword[sense.headword].append(sense)

    for row in rows:
        terms_by_source: dict[str, list[str]] = {}
        for sense in senses_by_headword[row.sense.headword]:
            field_id = field_ids.get(classifier.classify_sense(sense) or "")
            if " " in sense.headword or field_id == field_ids[row.sense.dictionary_id]:
                terms_by_source.setdefault(sense.source_id, []).extend(sense.terms)
        if terms_by_source:
            yield Comparison(row, terms_by_source)


def count_agreements(comparisons: Sequence[Comparison]) -> dict[str, tuple[int, int]]:
    """Return the numbers of agreeing and of compared rows, for each source and for any."""
    results = defaultdict(list)
    for comparison in comparisons:
        results["any source"].append(comparison.has_agreement)
        for source_id in comparison.terms_by_source:
            results[source_id].append(comparison.agrees_with(source_id))
    return {label: (sum(results[label]), len(results[label])) for label in sorted(results)}


def write_disagreements(comparisons: Sequence[Comparison], path: Path) -> None:
    disagreements = [comparison for comparison in comparisons if not comparison.has_agreement]
    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file, delimiter="\t", lineterminator="\n")
        writer.writerow(["location", "headword", "gloss_zh", "sources"])
        for disagreement in disagreements:
            location, sense = disagreement.row
            sources = " | ".join(
                f"{source_id}: {TERM_SEPARATOR.join(dict.fromkeys(terms))}"
                for source_id, terms in disagreement.terms_by_source.items()
            )
            writer.writerow([location, sense.headword, TERM_SEPARATOR.join(sense.terms), sources])
