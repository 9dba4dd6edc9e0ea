"""What a word makes likely or unlikely as the tag of the next word."""

from typing import NamedTuple

from gewu.translation.tokens import AUXILIARY_TAGS, NOUN_TAGS, VERB_TAGS, Reading, Tag

EXPECTED_TAG_BONUS = 1.0
UNEXPECTED_TAG_COST = 6.0
VERB_FORM_BONUS = 2.0
COMPLEMENT_BONUS = 3.5
UNLIKELY_TAG_COST = 2.5

_GRADABLE_TAGS = (Tag.ADJECTIVE, Tag.ADVERB, Tag.PARTICIPLE)
_CLAUSE_END_TAGS = (Tag.STOP, Tag.COMMA, Tag.SUBORDINATOR)
_SUBJECT_OPENERS = (*_CLAUSE_END_TAGS, Tag.THAT, Tag.PREPOSITION)
_WORDS_BEFORE_GERUND = ("by", "without", "avoid", "involve")
_LINKING_VERBS = ("become", "remain", "seem", "stay")


class Expectation(NamedTuple):
    """The next word costs `match_cost` if it has one of `tags`, and `mismatch_cost` otherwise."""

    tags: tuple[Tag, ...] = ()
    match_cost: float = 0
    mismatch_cost: float = 0

    def get_cost(self, tag: Tag) -> float:
        return self.match_cost if tag in self.tags else self.mismatch_cost


# Makes the word itself unlikely, whatever follows it.
_REJECTION = Expectation(mismatch_cost=UNEXPECTED_TAG_COST)


def build_expectation(previous_tag: Tag, reading: Reading) -> Expectation:
    if reading.lemma in _WORDS_BEFORE_GERUND:
        return Expectation((Tag.GERUND,), -VERB_FORM_BONUS)
    match reading.tag:
        case Tag.ADVERB:
            return _build_adverb_expectation(previous_tag, reading)
        case Tag.ADJECTIVE:
            return _build_adjective_expectation(previous_tag, reading)
        case Tag.PLURAL if previous_tag is Tag.NUMBER and reading.lemma == "time":
            return Expectation((Tag.ADVERB,), UNEXPECTED_TAG_COST)  # "three times faster"
        case Tag.HAVE:
            return Expectation((Tag.PARTICIPLE,), -VERB_FORM_BONUS)
        case Tag.TO:
            return _require_tags(Tag.VERB, Tag.BE, Tag.HAVE, Tag.ADVERB)
        case Tag.PREPOSITION if "participial" in reading.features:
            return _require_tags(Tag.GERUND, Tag.PARTICIPLE, Tag.ADVERB)
    if reading.tag in VERB_TAGS:
        return _build_verb_expectation(reading)
    return _build_function_word_expectation(previous_tag, reading)


def _require_tags(*tags: Tag) -> Expectation:
    return Expectation(tags, -EXPECTED_TAG_BONUS, UNEXPECTED_TAG_COST)


def _build_function_word_expectation(previous_tag: Tag, reading: Reading) -> Expectation:
    match reading.tag, reading.lemma:
        case Tag.QUESTION, "which" if previous_tag is Tag.COMMA:
            return _REJECTION
        case Tag.QUESTION, "which" | "how many":
            return _require_tags(*NOUN_TAGS, Tag.ADJECTIVE)
        case Tag.PREPOSITION, "about":
            return Expectation((Tag.NUMBER,), UNLIKELY_TAG_COST)
        case Tag.RELATIVE, "who":
            return _require_tags(*VERB_TAGS, *AUXILIARY_TAGS, Tag.ADVERB)
    return Expectation()


def _build_adverb_expectation(previous_tag: Tag, adverb: Reading) -> Expectation:
    if adverb.lemma == "most" and previous_tag in _SUBJECT_OPENERS:
        return _REJECTION  # "Most new ships" counts ships.
    if "trailing" in adverb.features and previous_tag is Tag.STOP:
        return _REJECTION  # "Once trained, it runs."
    if "degree" in adverb.features:
        return _require_tags(*_GRADABLE_TAGS)
    if previous_tag in (Tag.ARTICLE, Tag.DETERMINER):
        return Expectation(_GRADABLE_TAGS, mismatch_cost=UNEXPECTED_TAG_COST)
    if "sentential" in adverb.features:
        return Expectation((Tag.COMMA,), -COMPLEMENT_BONUS if previous_tag is Tag.STOP else 0)
    if "numeric" in adverb.features:
        return _require_tags(Tag.NUMBER)
    if " " in adverb.lemma:
        return Expectation((Tag.NOUN, Tag.PLURAL), UNEXPECTED_TAG_COST)  # "in full force"
    # In "forward the packet" and "below 5%", the word is no adverb.
    return Expectation((Tag.ARTICLE, Tag.PRONOUN, Tag.NUMBER), UNLIKELY_TAG_COST)


def _build_adjective_expectation(previous_tag: Tag, adjective: Reading) -> Expectation:
    if "participial" in adjective.features:
        return _require_tags(*NOUN_TAGS, Tag.ADJECTIVE)
    if adjective.lemma == "less":
        return _require_tags(Tag.PREPOSITION)
    if "catenative" in adjective.features:
        return Expectation((Tag.TO,), -COMPLEMENT_BONUS)
    if previous_tag is Tag.ARTICLE:
        # In "a prime between", the word is a noun.
        return Expectation((Tag.STOP, Tag.PREPOSITION, Tag.AND), UNLIKELY_TAG_COST)
    if adjective.lemma.endswith("ed"):
        # In "is limited by", the word is a participle.
        return Expectation((Tag.PREPOSITION,), UNLIKELY_TAG_COST)
    return Expectation()


def _build_verb_expectation(verb: Reading) -> Expectation:
    is_linking_passive = verb.tag is Tag.PARTICIPLE and "predicating" in verb.features
    if is_linking_passive or verb.lemma in _LINKING_VERBS:
        return Expectation((Tag.ADJECTIVE,), -COMPLEMENT_BONUS)
    if verb.lemma == "help":
        return Expectation((Tag.VERB,), -COMPLEMENT_BONUS)
    if verb.tag in (Tag.VERB, Tag.VERB_S) and "objectless" in verb.features:
        # In "as the load increases,", the word is a verb.
        return Expectation((*_CLAUSE_END_TAGS, Tag.ADVERB), -EXPECTED_TAG_BONUS)
    if verb.tag is Tag.PAST and verb.features.isdisjoint({"objectless", "catenative"}):
        # In "data sent to the server", the verb is a participle.
        return Expectation((*_CLAUSE_END_TAGS, Tag.PREPOSITION, Tag.TO), UNLIKELY_TAG_COST)
    return Expectation()
