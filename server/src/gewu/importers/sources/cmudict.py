"""The CMU Pronouncing Dictionary, as a JavaScript module with one property a line."""

import re
from pathlib import Path

# Keys such as "read(2)" are alternative pronunciations, and a value may end in a "#" comment.
_FIRST_PRONUNCIATION = re.compile(r'^\s*"([^"(]+)": "([A-Z012 ]+?)(?: #.*)?",?$', re.MULTILINE)


def read_cmudict(path: Path) -> dict[str, str]:
    """Return the ARPAbet pronunciation of each lowercase word."""
    return dict(_FIRST_PRONUNCIATION.findall(path.read_text(encoding="utf-8")))
