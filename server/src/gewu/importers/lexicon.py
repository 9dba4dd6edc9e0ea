"""Reads all sources and gathers their senses by headword."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import chain, filterfalse

from gewu.importers.agreement import AgreementRules, remove_disagreeing_terms
from gewu.importers.classification import GENERAL, Classifier
from gewu.importers.content import SourcePaths
from gewu.importers.corrections import read_corrections
from gewu.importers.downloads import read_naer_labels
from gewu.importers.general import GeneralSelector, choose_general_dictionary
from gewu.importers.merging import merge_senses
from gewu.importers.senses import LabeledSense, Sense
from gewu.importers.sources.cedict import read_cedict
from gewu.importers.sources.cmudict import read_cmudict
from gewu.importers.sources.ecdict import Ecdict, WordFacts, read_ecdict
from gewu.importers.sources.ecdict_case import CaseRestorer
from gewu.importers.sources.naer import read_naer
from gewu.importers.sources.wordnet import WordNet, read_wordnet
from gewu.importers.words import split_words
from gewu.text.normalization import build_search_key

# Shorter spellings that differ in case or hyphens are different words: RAM and ram.
_MIN_RESPELLED_LENGTH = 7


@dataclass(frozen=True, slots=True)
class Lexicon:
    # Merged, with the glossary's senses first.
    senses_by_headword: Mapping[str, Sequence[Sense]]
    facts_by_headword: Mapping[str, WordFacts]
    forms_by_lemma: Mapping[str, Sequence[str]]
    # The number of headwords that contain each word, rejected ones included.
    usage_counts: Mapping[str, int]
    ecdict_phonetics: Mapping[str, str]
    cmudict: Mapping[str, str]
    wordnet: WordNet


def read_lexicon(
    paths: SourcePaths,
    glossary_senses: Sequence[Sense],
    classifier: Classifier,
    field_ids: Mapping[str, str],
) -> Lexicon:
    """Combine `glossary_senses` with the open sources. `field_ids` is by dictionary id."""
    wordnet = read_wordnet(paths.wordnet_directory)
    ecdict, labeled_senses = read_open_sources(paths, glossary_senses, classifier, wordnet)
    selector = GeneralSelector(ecdict, wordnet)
    classified_senses = list(_classify_senses(labeled_senses, classifier, selector))
    headwords = {sense.headword for sense in chain(glossary_senses, classified_senses)}
    open_senses = remove_disagreeing_terms(
        classified_senses,
        glossary_senses,
        field_ids,
        AgreementRules.read_file(paths.content_directory / "rules/agreement.toml"),
    )
    senses_by_headword = defaultdict(list)
    for sense in chain(glossary_senses, _adopt_spellings(open_senses, glossary_senses, field_ids)):
        senses_by_headword[sense.headword].append(sense)
    return Lexicon(
        senses_by_headword={
            headword: merge_senses(senses, field_ids)
            for headword, senses in senses_by_headword.items()
        },
        facts_by_headword=ecdict.facts_by_headword,
        forms_by_lemma=ecdict.forms_by_lemma,
        usage_counts=Counter(split_words(" ".join(headwords))),
        ecdict_phonetics=ecdict.phonetics,
        cmudict=read_cmudict(paths.cmudict_file),
        wordnet=wordnet,
    )


def read_open_sources(
    paths: SourcePaths, glossary_senses: Sequence[Sense], classifier: Classifier, wordnet: WordNet
) -> tuple[Ecdict, Iterator[LabeledSense]]:
    """Return ECDICT, and the senses of all open sources with the most reliable source first."""
    ecdict = read_ecdict(
        paths.ecdict_file,
        classifier.subject_labels,
        read_corrections(paths.content_directory),
        CaseRestorer(wordnet, (sense.headword for sense in glossary_senses)),
    )
    naer_labels = read_naer_labels(paths.content_directory)
    naer_senses = read_naer(paths.naer_directory, naer_labels) if paths.naer_directory else ()
    cedict_senses = read_cedict(paths.cedict_file, classifier.subject_labels)
    return ecdict, chain(naer_senses, cedict_senses, ecdict.senses)


def _classify_senses(
    senses: Iterable[LabeledSense], classifier: Classifier, selector: GeneralSelector
) -> Iterator[Sense]:
    for sense in filterfalse(selector.is_inflection_only, senses):
        target = classifier.classify_sense(sense)
        if target == GENERAL:
            if selector.is_notable(sense):
                yield sense.assign_dictionary(choose_general_dictionary(sense.headword))
        elif target is not None:
            yield sense.assign_dictionary(target)
            # A rule copies an everyday sense (airport) to its field instead of moving it.
            if not sense.label and selector.is_attested_ecdict_sense(sense):
                yield sense.assign_dictionary(choose_general_dictionary(sense.headword))


def _adopt_spellings(
    senses: Iterable[Sense], glossary_senses: Sequence[Sense], field_ids: Mapping[str, str]
) -> Iterator[Sense]:
    """Within a field, file "look-up table" under the glossary's "lookup table"."""
    glossary_headwords = {sense.headword for sense in glossary_senses}
    spellings: dict[str, dict[str, str]] = defaultdict(dict)
    for sense in glossary_senses:
        if len(sense.headword) >= _MIN_RESPELLED_LENGTH:
            key = build_search_key(sense.headword)
            spellings[field_ids[sense.dictionary_id]].setdefault(key, sense.headword)
    for sense in senses:
        field_spellings = spellings.get(field_ids[sense.dictionary_id])
        spelling = (
            field_spellings.get(build_search_key(sense.headword)) if field_spellings else None
        )
        if spelling and sense.headword not in glossary_headwords:
            yield sense._replace(headword=spelling)
        else:
            yield sense
