"""WordNet's database files: definitions, parts of speech and the true case of words."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from pathlib import Path
from typing import NamedTuple

_POS_BY_FILE_NAME = {"data.noun": "n.", "data.verb": "v.", "data.adj": "adj.", "data.adv": "adv."}
_TOPIC_POINTER = ";c"


class Synset(NamedTuple):
    pos: str
    definition: str
    # The first word of its topic domain, such as "computer science".
    topic: str | None = None


class WordNet:
    def __init__(self, synsets_by_word: Mapping[str, Sequence[Synset]]) -> None:
        self._synsets_by_word = synsets_by_word
        # Where spellings differ only in case, the one with the most senses is written last.
        words = sorted(synsets_by_word, key=lambda word: (len(synsets_by_word[word]), word))
        self.spellings_by_lowercase = {word.lower(): word for word in words}

    def get_synsets(self, word: str) -> Sequence[Synset]:
        """Return the synsets of `word`. The lookup is case-sensitive."""
        return self._synsets_by_word.get(word, ())

    def get_parts_of_speech(self, word: str) -> set[str]:
        return {synset.pos for synset in self._synsets_by_word.get(word, ())}


class _DataLine(NamedTuple):
    offset: str
    words: list[str]
    topic_offset: str | None
    definition: str


def read_wordnet(directory: Path) -> WordNet:
    lines_by_pos = {
        pos: list(_read_data_file(directory / file_name))
        for file_name, pos in _POS_BY_FILE_NAME.items()
    }
    topics = {line.offset: line.words[0] for line in lines_by_pos["n."]}
    synsets_by_word = defaultdict(list)
    for pos, lines in lines_by_pos.items():
        for line in lines:
            topic = topics.get(line.topic_offset) if line.topic_offset else None
            synset = Synset(pos, line.definition, topic)
            for word in line.words:
                synsets_by_word[word].append(synset)
    return WordNet(synsets_by_word)


def _read_data_file(path: Path) -> Iterator[_DataLine]:
    """Parse the format of wndb(5). The licence header's lines start with a space."""
    for line in path.read_text(encoding="utf-8").splitlines():
        if line.startswith(" "):
            continue
        head, _, gloss = line.partition(" | ")
        offset, _, _, word_count, *rest = head.split()
        # Words alternate with their lexical ids; an adjective may end in a marker such as "(p)".
        words = rest[: 2 * int(word_count, 16) : 2]
        yield _DataLine(
            offset=offset,
            words=[word.partition("(")[0].replace("_", " ") for word in words],
            topic_offset=rest[rest.index(_TOPIC_POINTER) + 1] if _TOPIC_POINTER in rest else None,
            definition=gloss.partition('; "')[0].strip("; "),
        )
