from collections.abc import Sequence
from itertools import chain, groupby, repeat

from gewu.translation.analysis.analyzer import AnalyzedText
from gewu.translation.chinese import join_texts
from gewu.translation.schemas import (
    EngineName,
    PartOfSpeech,
    Translation,
    TranslationSentence,
    TranslationToken,
)
from gewu.translation.tokens import AUXILIARY_TAGS, PUNCTUATION_TAGS, VERB_TAGS, Tag, Token

_TAGS_BY_PART_OF_SPEECH = {
    PartOfSpeech.NOUN: {Tag.NOUN, Tag.PLURAL, Tag.NAME},
    PartOfSpeech.VERB: {*VERB_TAGS, Tag.BE},
    PartOfSpeech.ADJECTIVE: {Tag.ADJECTIVE},
    PartOfSpeech.ADVERB: {Tag.ADVERB, Tag.NOT},
    PartOfSpeech.PRONOUN: {Tag.PRONOUN, Tag.RELATIVE, Tag.THERE},
    PartOfSpeech.ARTICLE: {Tag.ARTICLE},
    PartOfSpeech.DETERMINER: {Tag.DETERMINER},
    PartOfSpeech.PREPOSITION: {Tag.PREPOSITION},
    PartOfSpeech.CONJUNCTION: {Tag.AND, Tag.SUBORDINATOR, Tag.THAT, Tag.QUESTION},
    PartOfSpeech.AUXILIARY: {*AUXILIARY_TAGS - {Tag.BE}, Tag.TO, Tag.POSSESSIVE},
    PartOfSpeech.NUMERAL: {Tag.NUMBER},
    PartOfSpeech.SYMBOL: {Tag.SYMBOL, Tag.CITATION},
    PartOfSpeech.PUNCTUATION: {*PUNCTUATION_TAGS},
}
_PARTS_OF_SPEECH = {tag: pos for pos, tags in _TAGS_BY_PART_OF_SPEECH.items() for tag in tags}


def serialize_translation(
    text: AnalyzedText, targets: Sequence[str], engine: EngineName
) -> Translation:
    """`targets` holds the translations of the first sentences of `text`, or of all."""
    sentences = [
        TranslationSentence(
            source_en=sentence.text, target_zh=target, paragraph_index=sentence.paragraph_index
        )
        for sentence, target in zip(text.sentences, chain(targets, repeat("")), strict=False)
    ]
    paragraphs = groupby(sentences[: len(targets)], key=lambda sentence: sentence.paragraph_index)
    return Translation(
        source_en=text.repaired_text,
        target_zh="\n\n".join(
            join_texts(*(sentence.target_zh for sentence in group)) for _, group in paragraphs
        ),
        sentences=sentences,
        tokens=[
            _serialize_token(token, sentence_index)
            for sentence_index, sentence in enumerate(text.sentences)
            for token in sentence.tokens
        ],
        field_id=text.field_id,
        engine=engine,
        is_partial=len(targets) < len(sentences),
    )


def _serialize_token(token: Token, sentence_index: int) -> TranslationToken:
    return TranslationToken(
        text=token.text,
        trailing_space=token.trailing_space,
        sentence_index=sentence_index,
        pos=_PARTS_OF_SPEECH[token.reading.tag],
        meaning_zh=token.reading.meaning,
        entry_id=token.reading.entry_id,
    )
