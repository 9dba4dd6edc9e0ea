import re

from gewu.text.normalization import build_search_key

_OUTER_PUNCTUATION = re.compile(r"^\W+|\W+$")


def build_query_key(query: str) -> str:
    """Return the search key of `query`, without the punctuation that was pasted around it."""
    return _OUTER_PUNCTUATION.sub("", build_search_key(query))
