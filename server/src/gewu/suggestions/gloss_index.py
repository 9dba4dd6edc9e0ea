"""Finds the entries whose glosses contain a Chinese text, which PostgreSQL has no index for."""

import zlib
from array import array
from bisect import bisect_right
from collections.abc import Iterable

import numpy as np

from gewu.suggestions.glosses import list_term_keys


class GlossIndex:
    def __init__(self, glosses: Iterable[tuple[str, str]]) -> None:
        """`glosses` holds (entry id, gloss) pairs, in the order in which to return matches."""
        self._entry_ids = _TextColumn()
        self._glosses = _TextColumn()
        self._term_hashes = array("I")
        self._term_rows = array("I")
        for row, (entry_id, gloss_zh) in enumerate(glosses):
            terms = list_term_keys(gloss_zh)
            self._entry_ids.append_text(entry_id)
            self._glosses.append_text(" ".join(terms) + " ")
            for term in terms:
                self._term_hashes.append(zlib.crc32(term.encode()))
                self._term_rows.append(row)

    def find_by_term(self, term: str, limit: int) -> list[str]:
        """Return the ids of entries with the whole `term`. A hash collision can add another."""
        indexes = np.flatnonzero(np.asarray(self._term_hashes) == zlib.crc32(term.encode()))
        return [self._entry_ids.get_text(self._term_rows[index]) for index in indexes[:limit]]

    def find_by_substring(self, text: str, limit: int) -> list[str]:
        return [self._entry_ids.get_text(row) for row in self._glosses.find_rows(text, limit)]


class _TextColumn:
    """Strings in one UTF-8 buffer, at about a third of the memory of a list."""

    def __init__(self) -> None:
        self._buffer = bytearray()
        self._offsets = array("I", [0])

    def append_text(self, text: str) -> None:
        self._buffer += text.encode()
        self._offsets.append(len(self._buffer))

    def get_text(self, row: int) -> str:
        return self._buffer[self._offsets[row] : self._offsets[row + 1]].decode()

    def find_rows(self, substring: str, limit: int) -> list[int]:
        rows: list[int] = []
        start = 0
        while len(rows) < limit and (offset := self._buffer.find(substring.encode(), start)) >= 0:
            next_row = bisect_right(self._offsets, offset)
            rows.append(next_row - 1)
            start = self._offsets[next_row]
        return rows
