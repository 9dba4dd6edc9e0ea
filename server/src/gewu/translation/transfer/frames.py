"""Decides which word each preposition and infinitive belongs to, from the lexicon's frames."""

from dataclasses import replace
from itertools import dropwhile

from gewu.translation.lexicon import ANY_HEADWORD, Frame, Lexicon
from gewu.translation.tokens import NOUN_PHRASE_TAGS, NOUN_TAGS, VERB_TAGS, Tag
from gewu.translation.transfer.phrases import Chunk, Phrase, PhraseFeature, Phrases

INFINITIVE_KEY = "to do"


def bind_frames(phrases: Phrases, lexicon: Lexicon) -> Phrases:
    bound: Phrases = []
    for phrase in phrases:
        is_marker = phrase.category in (Tag.PREPOSITION, Tag.TO)
        if is_marker and phrase.features.isdisjoint({"purpose", "trailing"}):
            preceding = [other for other in reversed(bound) if other.category is not Tag.ADVERB]
            bound.append(_FrameBinder(phrase, preceding, lexicon).bind_marker())
        else:
            bound.append(phrase)
    return bound


class _FrameBinder:
    """Binds `marker`, a preposition or "to". `preceding` has the nearest word first."""

    def __init__(self, marker: Phrase, preceding: Phrases, lexicon: Lexicon) -> None:
        self._marker = marker
        self._preceding = preceding
        self._lexicon = lexicon
        self._frame_key = INFINITIVE_KEY if marker.category is Tag.TO else marker.lemma
        self._governor = next(dropwhile(_is_in_complement, preceding), None)

    def bind_marker(self) -> Phrase:
        if not self._preceding:
            return self._marker
        if self._is_existential() and self._marker.body.startswith("在"):
            return replace(self._marker, features=frozenset())  # 在两组之间存在差异
        return (
            self._bind_to_adjective()
            or self._bind_to_remote_noun()
            or self._bind_to_verb(is_generic=False)
            or self._bind_to_noun(self._preceding[0], "nominal")
            or self._bind_to_verb(is_generic=True)
            or self._bind_to_any_noun()
            or self._marker
        )

    def _is_existential(self) -> bool:
        verb_group = list(dropwhile(_is_in_complement, self._preceding))[:2]
        return [phrase.category for phrase in verb_group] == [Tag.BE, Tag.THERE]

    def _follows_attributive_participle(self) -> bool:
        match self._preceding:
            case [Phrase(category=Tag.PARTICIPLE), noun, *_]:
                return noun.category in NOUN_TAGS
        return False

    def _bind_to_adjective(self) -> Phrase | None:
        adjective = self._preceding[0]
        if adjective.category is not Tag.ADJECTIVE:
            return None
        frame = self._find_frame(adjective.lemma, Tag.ADJECTIVE)
        return self._attach_frame(
            frame or self._find_frame(ANY_HEADWORD, Tag.ADJECTIVE), "adjectival"
        )

    def _bind_to_verb(self, *, is_generic: bool) -> Phrase | None:
        verb = self._governor
        if not verb or verb.category not in VERB_TAGS:
            return None
        frame = self._find_frame(ANY_HEADWORD if is_generic else verb.lemma, Tag.VERB)
        if self._follows_attributive_participle():
            frame = self._find_frame(verb.lemma, Tag.PARTICIPLE) or frame
        needs_object_slot = verb is not self._preceding[0]
        if frame and needs_object_slot and "{object}" not in frame.template:
            return None
        return self._attach_frame(frame, "bound")

    def _bind_to_noun(self, noun: Phrase, feature: PhraseFeature) -> Phrase | None:
        if noun.category not in NOUN_TAGS:
            return None
        return self._attach_frame(self._find_frame(noun.lemma, Tag.NOUN), feature)

    def _bind_to_remote_noun(self) -> Phrase | None:
        """Bind "on" to "effect" in "the effect of heat on steel"."""
        match list(dropwhile(_is_in_noun_list, self._preceding)):
            case [Phrase(lemma="of"), noun, *_]:
                marker = self._bind_to_noun(noun, "remote")
                return marker if marker and not marker.body.startswith("…") else None
        return None

    def _bind_to_any_noun(self) -> Phrase | None:
        """Bind "from", and a preposition in a subject, a title or after "is a", to its noun."""
        follows_verb = self._governor and self._governor.category in (*VERB_TAGS, Tag.PREPOSITION)
        follows_noun = self._preceding[0].category in NOUN_TAGS
        if follows_verb and self._frame_key != "from":
            return None
        if not follows_noun or self._frame_key in (INFINITIVE_KEY, "than"):
            return None
        frame = self._find_frame(ANY_HEADWORD, Tag.NOUN)
        return self._attach_frame(frame, "nominal") or self._marker.add_features("nominal")

    def _find_frame(self, lemma: str, tag: Tag) -> Frame | None:
        frames = self._lexicon.frames
        head = lemma if tag is Tag.VERB else lemma.rpartition(" ")[2]
        return frames.get((lemma, tag, self._frame_key)) or frames.get((head, tag, self._frame_key))

    def _attach_frame(self, frame: Frame | None, feature: PhraseFeature) -> Phrase | None:
        if not frame:
            return None
        marker = self._marker.add_features(feature)
        if feature in ("nominal", "remote"):
            return replace(marker, body=frame.template)
        return replace(marker, frame=frame)


def _is_in_noun_list(phrase: Phrase) -> bool:
    is_separator = phrase.category in (Tag.AND, Tag.COMMA) and "clausal" not in phrase.features
    return is_separator or phrase.category in NOUN_PHRASE_TAGS


def _is_in_complement(phrase: Phrase) -> bool:
    """Tell whether `phrase` can stand between a verb and the preposition of its frame."""
    return _is_in_noun_list(phrase) or phrase.category in (Tag.PREPOSITION, Chunk.PP)
