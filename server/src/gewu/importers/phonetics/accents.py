"""Derives one accent's transcription from the other's, with the spelling as a guide."""

import re

from gewu.importers.phonetics.notation import VOWELS, apply_rewrites, compile_rewrites

_NO_VOWEL_NEXT = f"(?![ˈˌ]?[{VOWELS}])"
_US_TO_UK = compile_rewrites(
    [("oʊ", "əʊ"), (f"(?<=[ɪeʊ])r{_NO_VOWEL_NEXT}", "ə"), (f"r{_NO_VOWEL_NEXT}", "")]
)
_UK_TO_US = compile_rewrites(
    [
        ("əʊ", "oʊ"),
        ("ɑː(?=s[ptk]?$|s[ptk]|f|θ|n[tsd])", "æ"),
        ("ɒ(?=r)", "ɔː"),
        ("ɒ", "ɑː"),
        ("(?<=[^aeɔ][ɪeʊ])ə(?=r)", ""),
        ("(?:(?<=^[tdn])|(?<=[ˈˌ][tdn]))j(?=[uʊ])", ""),
    ]
)
_LOT_SPELLING = re.compile("o|wa|qua")
_LOT_VOWEL = re.compile("ɑː(?![ˈˌ]?r)|ɔː(?=[ŋfsɡ])")
# An r that British English drops, and the letter that follows it.
_SILENT_R = re.compile(r"[aeiouy]r+(?:e?$|e(?=[ds]$|w|less|ful|ly|ment)(.)|([^aeiouyrh]))")
_SOUNDS_BY_LETTER = {
    "c": "kstʃ",
    "g": "ɡd",
    "j": "d",
    "p": "pf",
    "q": "k",
    "s": "szʃʒ",
    "t": "tθðʃ",
    "x": "k",
}


def derive_uk_ipa(us_ipa: str, word: str) -> str:
    if _LOT_SPELLING.search(word):
        us_ipa = _LOT_VOWEL.sub("ɒ", us_ipa)
    return apply_rewrites(us_ipa, _US_TO_UK)


def derive_us_ipa(uk_ipa: str, word: str) -> str:
    return apply_rewrites(_restore_r(uk_ipa, word), _UK_TO_US)


def _restore_r(ipa: str, word: str) -> str:
    """Insert each silent r of `word` after the vowel whose index in `ipa` corresponds best."""
    for silent_r in _SILENT_R.finditer(word):
        letter = silent_r[1] or silent_r[2]
        context = f"[ˈˌ]?[{_SOUNDS_BY_LETTER.get(letter, re.escape(letter))}]" if letter else "$"
        indexes = [vowel.end() for vowel in re.finditer(f"(?:[ɑɔɜ]ː|ə)(?={context})", ipa)]
        expected_index = silent_r.end() * len(ipa) / len(word)
        if indexes:
            _, index = min((abs(index - expected_index), index) for index in indexes)
            ipa = f"{ipa[:index]}r{ipa[index:]}"
    return ipa
