"""Compresses the lists of ranks that the indexes store."""

from collections.abc import Iterable

_PAYLOAD_BITS = 7
_CONTINUATION_FLAG = 1 << _PAYLOAD_BITS


def encode_ranks(ascending_ranks: Iterable[int]) -> bytes:
    """Encode the gaps between ranks as unsigned LEB128 integers."""
    encoded = bytearray()
    previous_rank = 0
    for rank in ascending_ranks:
        gap = rank - previous_rank
        while gap >= _CONTINUATION_FLAG:
            encoded.append(gap % _CONTINUATION_FLAG | _CONTINUATION_FLAG)
            gap >>= _PAYLOAD_BITS
        encoded.append(gap)
        previous_rank = rank
    return bytes(encoded)
