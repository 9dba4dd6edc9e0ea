"""Decides which word each preposition and infinitive belongs to, from the lexicon's frames."""

import re
from dataclasses import replace
from itertools import dropwhile, takewhile

from gewu.translation.lexicon import ANY_HEADWORD, Frame, Lexicon
from gewu.translation.tokens import NOUN_PHRASE_TAGS, NOUN_TAGS, VERB_TAGS, Tag
from gewu.translation.transfer.phrases import Chunk, Phrase, PhraseFeature, Phrases

OBJECT_KEY = "(object)"
INFINITIVE_KEY = "to do"
# The infinitive in "oil is necessary to cut wear", unlike that in "it is necessary to cut wear".
PURPOSE_KEY = "in order to do"

_LOCATION = re.compile("在…(中|上|内部|附近|周围)")
_CAUSATIVE_VERBS = ("make", "keep", "render", "leave")


def bind_frames(phrases: Phrases, lexicon: Lexicon) -> Phrases:
    bound: Phrases = []
    for phrase in phrases:
        is_marker = phrase.category in (Tag.PREPOSITION, Tag.TO)
        if is_marker and phrase.features.isdisjoint({"purpose", "trailing"}):
            preceding = [other for other in reversed(bound) if other.category is not Tag.ADVERB]
            bound.append(_FrameBinder(phrase, preceding, lexicon).bind_marker())
        elif phrase.category in VERB_TAGS:
            object_frame = lexicon.frames.get((phrase.lemma, Tag.VERB, OBJECT_KEY))
            bound.append(replace(phrase, object_frame=object_frame))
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
            or self._bind_to_object()
            or self._bind_to_verb(is_generic=False)
            or self._bind_to_origin()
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
        adjective, *preceding = self._skip_agent() or self._preceding
        if adjective.category is not Tag.ADJECTIVE:
            return None
        frame = self._find_frame(adjective.lemma, Tag.ADJECTIVE)
        is_impersonal = any(phrase.lemma == "it" for phrase in preceding)
        if self._frame_key == INFINITIVE_KEY and not is_impersonal:
            frame = self._lexicon.frames.get((adjective.lemma, Tag.ADJECTIVE, PURPOSE_KEY), frame)
        frame = frame or self._find_frame(ANY_HEADWORD, Tag.ADJECTIVE)
        marker = self._attach_frame(frame, "adjectival")
        return marker.add_features("postposed") if marker and _is_postposed(preceding) else marker

    def _skip_agent(self) -> Phrases:
        """Return what precedes "for users" if the marker is the "to" of "for users to read"."""
        match list(dropwhile(_is_in_noun_list, self._preceding)):
            case [Phrase(lemma="for"), *preceding] if self._frame_key == INFINITIVE_KEY:
                return preceding
        return []

    def _bind_to_origin(self) -> Phrase | None:
        """Bind "to" to "path" in "a path from A to B"."""
        for phrase in takewhile(_is_in_complement, self._preceding):
            if self._frame_key == "to" and phrase.lemma == "from" and "nominal" in phrase.features:
                return self._marker.add_features("remote")
        return None

    def _bind_to_verb(self, *, is_generic: bool) -> Phrase | None:
        verb = self._governor
        is_manner = self._frame_key == "in" and self._marker.body == "以…"
        if not verb or verb.category not in VERB_TAGS or is_manner:
            return None
        frame = self._find_frame(ANY_HEADWORD if is_generic else verb.lemma, Tag.VERB)
        if self._follows_attributive_participle():
            frame = self._find_frame(verb.lemma, Tag.PARTICIPLE) or frame
        complement = list(takewhile(_is_in_complement, self._preceding))
        has_object = complement and complement[-1].lemma != "from"
        if frame and has_object and "{object}" not in frame.template:
            return None
        return self._attach_frame(frame, "bound")

    def _bind_to_noun(self, noun: Phrase, feature: PhraseFeature) -> Phrase | None:
        if noun.category not in NOUN_TAGS:
            return None
        frame = self._find_frame(noun.lemma, Tag.NOUN)
        if frame and frame.template in ("…中", "…上") and not self._is_spatial():
            return None  # "Genes in the cell", but not "genes in a random order".
        return self._attach_frame(frame, feature)

    def _is_spatial(self) -> bool:
        return self._marker.body == "在…" or bool(_LOCATION.fullmatch(self._marker.body))

    def _bind_to_remote_noun(self) -> Phrase | None:
        """Bind "on" to "effect" in "the effect of heat on steel"."""
        match list(dropwhile(_is_in_noun_list, self._preceding)):
            case [Phrase(lemma="of"), noun, *_]:
                marker = self._bind_to_noun(noun, "remote")
                is_infinitive = self._frame_key == INFINITIVE_KEY
                return marker if marker and (is_infinitive or marker.body[0] != "…") else None
        return None

    def _bind_to_object(self) -> Phrase | None:
        """Bind "to" to the noun in "offers a key to X" and in "cuts the cost of access to X"."""
        is_instrument = self._governor and self._governor.lemma == "use"
        if self._frame_key not in ("to", INFINITIVE_KEY) or is_instrument:
            return None
        marker = self._bind_to_noun(self._preceding[0], "nominal")
        if marker and (marker.body == "…" or self._get_previous_preposition() == "of"):
            return marker
        return None

    def _get_previous_preposition(self) -> str | None:
        """Return the preposition whose object stands right before the marker."""
        opener = next(dropwhile(_is_in_noun_list, self._preceding), None)
        return opener.lemma if opener and opener.category is Tag.PREPOSITION else None

    def _bind_to_any_noun(self) -> Phrase | None:
        """Bind a preposition in a subject, in a title or after "is a" to the noun before it."""
        follows_noun = self._preceding[0].category in NOUN_TAGS
        if not follows_noun or self._frame_key in (INFINITIVE_KEY, "than"):
            return None
        frame = self._find_frame(ANY_HEADWORD, Tag.NOUN)
        verb = self._governor
        if verb and verb.category in VERB_TAGS and not self._describes_object(verb, frame):
            return None
        return self._attach_frame(frame, "nominal") or self._marker.add_features("nominal")

    def _describes_object(self, verb: Phrase, noun_frame: Frame | None) -> bool:
        """Tell "reduces the delay in networks" from "tests the pump in water"."""
        if _LOCATION.fullmatch(self._marker.body) or self._marker.body == "为…":
            is_abstract = not verb.features.isdisjoint({"causal", "scholarly"})
            return is_abstract or self._get_previous_preposition() not in (None, "of", "than")
        has_nominal_meaning = noun_frame is not None and noun_frame.template == self._marker.body
        return has_nominal_meaning or self._frame_key in ("from", "above", "below", "beyond")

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


def _is_postposed(preceding: Phrases) -> bool:
    """Tell the adjective in "a pump suitable for oil" from that in "makes a pump suitable"."""
    if not preceding or preceding[0].category not in NOUN_TAGS:
        return False
    governor = next(dropwhile(_is_in_complement, preceding), None)
    return not governor or governor.lemma not in _CAUSATIVE_VERBS


def _is_in_noun_list(phrase: Phrase) -> bool:
    is_separator = phrase.category in (Tag.AND, Tag.COMMA) and "clausal" not in phrase.features
    return is_separator or phrase.category in NOUN_PHRASE_TAGS


def _is_in_complement(phrase: Phrase) -> bool:
    """Tell whether `phrase` can stand between a verb and the preposition of its frame."""
    return _is_in_noun_list(phrase) or phrase.category in (Tag.PREPOSITION, Chunk.PP)
