"""Inflected forms of headwords, and the lemma of a headword that is itself such a form."""

import re
from collections.abc import Collection, Mapping, Sequence

from gewu.catalogue.records import InflectionKind, InflectionRecord
from gewu.importers.sources.ecdict import NO_FACTS, WordFacts
from gewu.importers.words import add_suffix

_KINDS_BY_EXCHANGE_CODE: dict[str, InflectionKind] = {
    "s": "plural",
    "3": "thirdPerson",
    "p": "past",
    "d": "pastParticiple",
    "i": "presentParticiple",
    "r": "comparative",
    "t": "superlative",
}
_VERB_SUFFIXES: dict[InflectionKind, str] = {
    "thirdPerson": "s",
    "past": "ed",
    "pastParticiple": "ed",
    "presentParticiple": "ing",
}
_KINDS_BY_POS: dict[str, tuple[InflectionKind, ...]] = {
    "n.": ("plural",),
    "v.": tuple(_VERB_SUFFIXES),
    "adj.": ("comparative", "superlative"),
}
# The noun before a preposition (angles of attack), or else the last word.
_NOUN_HEAD = re.compile(r"\b[a-z]{2,}(?= (?:of|in|on|for|to|per|by|at|with|as|over) |$)")
# The first word, without a hyphenated prefix (fine-tuned, backs up).
_VERB_HEAD = re.compile(r"\b[a-z]{2,}(?= |$)")
_PARTICIPLE_ENDING = re.compile(r"[a-z]{3}(ing|[^e]ed)$")
_VERB_PREFIXES = frozenset({"co", "de", "mis", "pre", "re", "sub", "un", "up"})
_MIN_COMPOUND_PART_LENGTH = 3
_UNCOUNTABLE_ENDING = re.compile(r"(ing|ness|ware|ism|ity|ology|ed|[^su]s)$")
# A word that is much commoner than its supposed lemma is a word of its own: number, ground.
_MAX_LEMMA_RANK_RATIO = 5
# A commoner word keeps all its forms: leaves is the plural of leaf, however common leave is.
_MIN_RARE_RANK = 5_000
# The corpora rank about this many words.
_UNRANKED = 50_000


class Inflector:
    def __init__(
        self,
        facts_by_headword: Mapping[str, WordFacts],
        forms_by_lemma: Mapping[str, Sequence[str]],
    ) -> None:
        """`forms_by_lemma` holds the forms that ECDICT's glosses assign to each lemma."""
        self._facts_by_headword = facts_by_headword
        self._common_lemmas_by_noted_form = {
            form: lemma
            for lemma, forms in forms_by_lemma.items()
            if self._is_common(lemma)
            for form in forms
        }
        self._lemmas_by_form: dict[str, str] = {}
        ranked_words = sorted(
            (facts.rank, word) for word, facts in facts_by_headword.items() if facts.rank
        )
        # The commonest word claims a form: routing belongs to route, not to rout.
        for _, word in ranked_words:
            for form in self._get_listed_forms(word).values():
                self._lemmas_by_form.setdefault(form, word)

    def find_lemma(self, headword: str) -> str | None:
        lemma = self._lemmas_by_form.get(headword)
        if lemma is None or lemma == headword:
            return None
        return None if self._is_far_more_frequent(headword, lemma) else lemma

    def is_form_of_frequent_word(self, form: str, headword: str) -> bool:
        """Return whether `form` of a rare `headword` nearly always means another word.

        A lookup of "routing", "does" or "number" is not to find rout, doe or numb.
        """
        if 0 < self._facts_by_headword.get(headword, NO_FACTS).rank < _MIN_RARE_RANK:
            return False
        lemma = self.find_lemma(form) or form
        return self._is_far_more_frequent(lemma, headword)

    def look_up_forms(
        self, headword: str, parts_of_speech: Collection[str]
    ) -> tuple[InflectionRecord, ...]:
        """Return the forms that ECDICT lists, as far as `parts_of_speech` have them."""
        if headword not in self._facts_by_headword:
            return ()
        listed_forms = self._get_listed_forms(headword)
        forms = {
            kind: listed_forms[kind]
            for pos, kinds in _KINDS_BY_POS.items()
            if pos in parts_of_speech
            for kind in kinds
            if kind in listed_forms
        }
        # ECDICT generates a regular plural for every obscure noun: "helices" for helice.
        plural_lemma = self._common_lemmas_by_noted_form.get(forms.get("plural", ""), headword)
        if plural_lemma != headword and not self._is_common(headword):
            del forms["plural"]
        return self._build_records(headword, forms)

    def compose_forms(
        self, headword: str, parts_of_speech: Collection[str]
    ) -> tuple[InflectionRecord, ...]:
        """Inflect the head word of any noun or verb, by the regular rules if ECDICT lacks it."""
        forms: dict[InflectionKind, str] = {}
        noun = _NOUN_HEAD.search(headword) if "n." in parts_of_speech else None
        if noun and (plural := self._find_plural(noun[0])):
            forms["plural"] = _replace_match(noun, plural)
        if "v." in parts_of_speech and (verb := _VERB_HEAD.search(headword)):
            for kind, form in self._conjugate_verb(verb[0]).items():
                forms[kind] = _replace_match(verb, form)
        degrees = self.look_up_forms(headword, {"adj."} & set(parts_of_speech))
        return self._build_records(headword, forms) + degrees

    def _build_records(
        self, headword: str, forms: Mapping[InflectionKind, str]
    ) -> tuple[InflectionRecord, ...]:
        return tuple(
            InflectionRecord(kind, form)
            for kind, form in forms.items()
            if not self.is_form_of_frequent_word(form, headword)
        )

    def _conjugate_verb(self, verb: str) -> dict[InflectionKind, str]:
        forms = self._get_listed_forms(verb)
        if "past" not in forms:
            if _PARTICIPLE_ENDING.search(verb):
                return {}
            forms = self._derive_compound_forms(verb) | forms
        return {
            kind: forms.get(kind) or add_suffix(verb, suffix)
            for kind, suffix in _VERB_SUFFIXES.items()
        }

    def _derive_compound_forms(self, verb: str) -> dict[InflectionKind, str]:
        """Inflect a compound like its last part: overfitted, troubleshot."""
        for index in range(len(verb) - _MIN_COMPOUND_PART_LENGTH + 1):
            prefix, base_forms = verb[:index], self._get_listed_forms(verb[index:])
            is_word = index >= _MIN_COMPOUND_PART_LENGTH and self._is_common(prefix)
            if "past" in base_forms and (is_word or prefix in _VERB_PREFIXES):
                return {kind: prefix + form for kind, form in base_forms.items()}
        return {}

    def _is_common(self, word: str) -> bool:
        return self._facts_by_headword.get(word, NO_FACTS).is_common

    def _is_far_more_frequent(self, word: str, other_word: str) -> bool:
        rank = self._facts_by_headword.get(word, NO_FACTS).rank
        other_rank = self._facts_by_headword.get(other_word, NO_FACTS).rank or _UNRANKED
        return 0 < rank * _MAX_LEMMA_RANK_RATIO < other_rank

    def _find_plural(self, noun: str) -> str | None:
        if plural := self._get_listed_forms(noun).get("plural"):
            return plural
        if noun.endswith("sis"):
            return f"{noun.removesuffix('is')}es"
        # ECDICT lists the plural of every common noun that has one.
        is_common = self._is_common(noun)
        if is_common or noun in self._lemmas_by_form or _UNCOUNTABLE_ENDING.search(noun):
            return None
        return add_suffix(noun, "s")

    def _get_listed_forms(self, word: str) -> dict[InflectionKind, str]:
        exchange = self._facts_by_headword.get(word, NO_FACTS).exchange
        if not exchange or not word.islower():
            return {}
        items = (item.partition(":") for item in exchange.lower().split("/"))
        forms = {
            _KINDS_BY_EXCHANGE_CODE[code]: form
            for code, _, form in items
            if form and code in _KINDS_BY_EXCHANGE_CODE and (code, form) != ("i", word)
        }
        # ECDICT mixes in the forms of a supposed lemma: "grinds" and "grinding" under ground.
        if not forms.get("thirdPerson", word).startswith(word[:-1]) and word not in ("be", "have"):
            forms["thirdPerson"] = add_suffix(word, "s")
        if not forms.get("presentParticiple", word).startswith(word[:-2]):
            forms["presentParticiple"] = add_suffix(word, "ing")
        return forms


def _replace_match(match: re.Match[str], replacement: str) -> str:
    return match.string[: match.start()] + replacement + match.string[match.end() :]
