"""English words: splitting headwords, and the regular spelling of suffixes."""

import re

_WORD = re.compile(r"[^\W\d_]+")
_SIBILANT_ENDING = re.compile(r"(s|x|z|ch|sh)$")
_CONSONANT_Y_ENDING = re.compile(r"[^aeiou]y$")
_SHORT_SYLLABLE = re.compile(r"[^aeiou]*[aeiou][^aeiouwxy]")


def split_words(text: str) -> list[str]:
    """Return the lowercase runs of letters in `text`."""
    return _WORD.findall(text.lower())


def add_suffix(word: str, suffix: str) -> str:
    """Append `suffix` by the regular rules: boxes, copied, routing, mapped."""
    if _CONSONANT_Y_ENDING.search(word) and not suffix.startswith("i"):
        return word[:-1] + ("ies" if suffix == "s" else f"i{suffix}")
    if suffix == "s":
        return word + ("es" if _SIBILANT_ENDING.search(word) else "s")
    if suffix[0] not in "aeiou":
        return word + suffix
    if word.endswith("e") and not (suffix == "ing" and word.endswith(("ee", "oe", "ye"))):
        return word[:-1] + suffix
    return word + word[-1] + suffix if _SHORT_SYLLABLE.fullmatch(word) else word + suffix


def list_possible_stems(word: str, suffix: str) -> list[str]:
    """Return the words from which `suffix` may have formed `word`, the likeliest first."""
    stem = word.removesuffix(suffix)
    if stem == word or len(stem) < 3:
        return []
    stems = [f"{stem}e", stem] if suffix[0] in "aeiou" else [stem]
    if stem.endswith("i"):
        stems.append(f"{stem[:-1]}y")
    if stem[-1] == stem[-2]:
        stems.append(stem[:-1])
    return stems
