from dataclasses import replace

from gewu.translation.chinese import join_texts
from gewu.translation.lexicon import Lexicon
from gewu.translation.tokens import PUNCTUATION_TAGS, Sentence, Tag, Token
from gewu.translation.transfer.adjective_rules import ADJECTIVE_RULES
from gewu.translation.transfer.antecedents import resolve_pronouns
from gewu.translation.transfer.boundaries import expand_absolute_clauses, mark_clause_boundaries
from gewu.translation.transfer.clause_rules import (
    CLAUSE_RULES,
    SUBJECT_RULES,
    TRAILING_CLAUSE_RULES,
)
from gewu.translation.transfer.embedded_rules import EMBEDDED_CLAUSE_RULES
from gewu.translation.transfer.frames import bind_frames
from gewu.translation.transfer.noun_chunks import NOUN_CHUNK_RULES
from gewu.translation.transfer.noun_lists import BARE_NOUN_LIST_RULES, MODIFIED_NOUN_LIST_RULES
from gewu.translation.transfer.noun_rules import NOUN_ATTACHMENT_RULES
from gewu.translation.transfer.number_rules import NUMBER_RULES, RANGE_RULES
from gewu.translation.transfer.phrases import DEFAULT_MEASURE_WORD, Phrase, Phrases
from gewu.translation.transfer.preposition_rules import PREPOSITION_RULES
from gewu.translation.transfer.rules import Rule, rewrite_backward, rewrite_forward, use_template
from gewu.translation.transfer.verb_groups import VERB_GROUP_RULES
from gewu.translation.transfer.verb_rules import VERB_ATTACHMENT_RULES
from gewu.translation.transfer.word_rules import WORD_RULES

_FULL_WIDTH_PUNCTUATION = str.maketrans(",.;:!?()[]", "，。；：！？（）（）")
_UNTRANSLATED_TAGS = (Tag.ARTICLE, Tag.DO, Tag.RELATIVE)
_TEMPLATE_TAGS = (Tag.PREPOSITION, Tag.SUBORDINATOR, Tag.QUESTION, Tag.TO)
_ATTACHMENT_RULES = (
    *PREPOSITION_RULES,
    *NOUN_ATTACHMENT_RULES,
    *EMBEDDED_CLAUSE_RULES,
    *MODIFIED_NOUN_LIST_RULES,
    *ADJECTIVE_RULES,
    *VERB_ATTACHMENT_RULES,
)


class DictionaryTranslator:
    def __init__(self, lexicon: Lexicon) -> None:
        self._lexicon = lexicon
        self._bracket_rules = (
            Rule("brackets", "OPEN ((?: (?!OPEN/CLOSE) <[^>]*> )*) CLOSE", self._translate_aside),
            Rule(
                "quoted term",
                "QUOTE (ADJECTIVE/NOUN/NAME/SYMBOL/NUMBER+) QUOTE",
                use_template("“{0}”", Tag.NOUN),
            ),
            Rule(
                "annotated word",
                "(NOUN/NAME/SYMBOL/NUMBER/ADJECTIVE) (CITATION)",
                use_template("{0}{1}"),
            ),
        )

    def translate_sentence(self, sentence: Sentence) -> str:
        phrases = [self._build_phrase(token) for token in sentence.tokens]
        return self._translate_phrases(rewrite_backward(phrases, self._bracket_rules))

    def _translate_aside(self, phrases: Phrases) -> Phrase:
        return Phrase(Tag.CITATION, f"（{self._translate_phrases(phrases)}）")

    def _translate_phrases(self, phrases: Phrases) -> str:
        phrases = mark_clause_boundaries(expand_absolute_clauses(phrases))
        phrases = resolve_pronouns(phrases)
        phrases = rewrite_backward(phrases, NUMBER_RULES + WORD_RULES)
        phrases = rewrite_forward(phrases, RANGE_RULES)
        phrases = bind_frames(phrases, self._lexicon)
        phrases = rewrite_forward(phrases, NOUN_CHUNK_RULES + VERB_GROUP_RULES)
        phrases = rewrite_backward(phrases, BARE_NOUN_LIST_RULES)
        phrases = rewrite_backward(phrases, _ATTACHMENT_RULES)
        phrases = rewrite_forward(phrases, SUBJECT_RULES)
        phrases = rewrite_backward(phrases, CLAUSE_RULES)
        phrases = rewrite_backward(phrases, TRAILING_CLAUSE_RULES)
        return join_texts(*map(_render_phrase, phrases))

    def _build_phrase(self, token: Token) -> Phrase:
        reading = token.reading
        if reading.tag in PUNCTUATION_TAGS:
            text = token.text.replace("...", "……").translate(_FULL_WIDTH_PUNCTUATION)
        elif reading.tag is Tag.NAME:
            text = token.text
        elif reading.tag is Tag.ADJECTIVE and reading.glossary_terms:
            text = reading.meaning.removesuffix("的")  # It forms a term with its noun: 非线性方程.
        else:
            text = reading.meaning or token.text
        measure_word = self._find_measure_word(reading.meaning)
        phrase = Phrase(
            reading.tag, text, reading.lemma, reading.features, measure_word=measure_word
        )
        if reading.tag is Tag.PLURAL:
            return replace(phrase, category=Tag.NOUN).add_features("agentive", "plural")
        return phrase.add_features("agentive") if reading.tag is Tag.NAME else phrase

    def _find_measure_word(self, noun: str) -> str:
        for start in range(len(noun)):
            if measure_word := self._lexicon.measure_words_by_noun_ending.get(noun[start:]):
                return measure_word
        return DEFAULT_MEASURE_WORD


def _render_phrase(phrase: Phrase) -> str:
    """Render a phrase, or a function word that no rule has consumed."""
    is_complementizer = phrase.category is Tag.THAT and phrase.lemma == "that"
    if is_complementizer or phrase.category in _UNTRANSLATED_TAGS:
        return ""
    return phrase.text.replace("…", "") if phrase.category in _TEMPLATE_TAGS else phrase.text
