"""Converts ECDICT's and CMUdict's transcriptions to the IPA of learner's dictionaries."""

import re
from collections.abc import Iterable

VOWELS = "aeiouæɑɒɔəɜɪʊʌ"
PRIMARY_STRESS = "ˈ"
SECONDARY_STRESS = "ˌ"

Rewrites = list[tuple[re.Pattern[str], str]]


def compile_rewrites(rewrites: Iterable[tuple[str, str]]) -> Rewrites:
    return [(re.compile(pattern), replacement) for pattern, replacement in rewrites]


def apply_rewrites(ipa: str, rewrites: Rewrites) -> str:
    for pattern, replacement in rewrites:
        ipa = pattern.sub(replacement, ipa)
    return ipa


_SYLLABLE_NUCLEUS = re.compile(
    f"[eaɔ]ɪ|[əoa]ʊ|[ɪeʊ]ə|[{VOWELS}]|(?<=[^{VOWELS}ːrlˈˌ])[lmn](?![{VOWELS}j])"
)
_VALID_IPA = re.compile(f"[{VOWELS}ːˈˌbdfɡhjklmnprstvwxzðŋʃʒθ]+")
_VARIANT_SEPARATOR = re.compile(r"[,.]\s|[;；，]")
_MODERN_SYMBOLS = frozenset("ˈˊːɪʊ")
_ECDICT_SYMBOLS = str.maketrans("әєεɛ^g:'ˊ´,.ɵ", "əeeeɡɡːˈˈˈˌˌθ", "()")
_ECDICT_REWRITES = compile_rewrites(
    [
        # A lost font encoding left backslashes for ɜ and j for ʊ.
        (r"\\+", "ɜ"),
        (f"(?<=[əa])j(?![uʊj])|j(?![{VOWELS}j])|(?<=j)j", "ʊ"),
        # The older notation tells vowels apart by the length mark alone.
        ("əː|ɝː?|ɜ(?!ː)", "ɜː"),
        ("ɚ", "ə"),
        ("hw", "w"),
        ("aː|ɑ(?![ːiɪuʊ])", "ɑː"),
        ("ɑ(?!ː)", "a"),
        ("o(?=[uʊ])", "ə"),
        ("[ɒo](?=[ːiɪ])", "ɔ"),
        ("[ɔo](?![ːiɪ])", "ɒ"),
        ("i(?!ː)", "ɪ"),
        ("u(?!ː)", "ʊ"),
        # The weak vowels of "happy", "radio", "actual" and "medium".
        (f"(?<![{VOWELS}])ɪ(?=$|əʊ|ˈ?[eæɒaɑɔ])", "i"),
        (f"(?<![{VOWELS}])ʊ(?=$|ˈ?[eæɒaɪ])", "u"),
        (f"ɪ(?<=[{VOWELS}ː][^{VOWELS}ˈˌ]ɪ)(?=ə[mnslt])", "i"),
        # British English has no r after a vowel.
        (f"r(?![ˈˌ]?[{VOWELS}])", ""),
    ]
)
_STRESS_AFTER_FIRST_ONSET = re.compile(f"^([^{VOWELS}ˈˌ]+)([ˈˌ])")

_ARPABET = {
    "AA": "ɑː", "AE": "æ", "AH": "ʌ", "AO": "ɔː", "AW": "aʊ", "AY": "aɪ", "EH": "e", "ER": "ɜːr",
    "EY": "eɪ", "IH": "ɪ", "IY": "iː", "OW": "oʊ", "OY": "ɔɪ", "UH": "ʊ", "UW": "uː",
    "CH": "tʃ", "DH": "ð", "G": "ɡ", "HH": "h", "JH": "dʒ", "NG": "ŋ", "SH": "ʃ", "TH": "θ",
    "Y": "j", "ZH": "ʒ",
}  # fmt: skip
_WEAK_ARPABET_VOWELS = {"AH0": "ə", "ER0": "ər", "IY0": "i", "UW0": "u"}
_FINAL_STRESSED_Y = re.compile("IY2$")
_ARPABET_STRESS = {"1": PRIMARY_STRESS, "2": SECONDARY_STRESS}
# The longest cluster that can begin an English syllable, followed by a stress mark.
_STRESS_AFTER_ONSET = re.compile(
    f"(s[pk][rlwj]?|str?|s[lmnw]|[pbkɡf][rl]|[tdθʃ]r|[tdkɡ]w|[pbkɡfvmh]j|tʃ|dʒ|[^{VOWELS}ːŋ])([ˈˌ])"
)


def convert_ecdict_phonetic(phonetic: str) -> str | None:
    """Return the first variant of a word's transcription, or None if it is truncated or damaged."""
    variant = _VARIANT_SEPARATOR.split(phonetic)[0].replace("(r)", "").strip()
    ipa = apply_rewrites(variant.translate(_ECDICT_SYMBOLS), _ECDICT_REWRITES)
    has_stress = PRIMARY_STRESS in ipa or len(_SYLLABLE_NUCLEUS.findall(ipa)) == 1
    if not _VALID_IPA.fullmatch(ipa) or not has_stress:
        return None
    return normalize_stress(_STRESS_AFTER_FIRST_ONSET.sub(_move_stress_mark, ipa))


def is_print_notation(phonetic: str) -> bool:
    """ECDICT's edited rows use the older notation; its rows of web typos use modern symbols."""
    return _MODERN_SYMBOLS.isdisjoint(phonetic)


def convert_arpabet(arpabet: str) -> str:
    # CMUdict gives the last vowel of "liberty" a secondary stress.
    phones = _FINAL_STRESSED_Y.sub("IY0", arpabet).split()
    ipa = "".join(map(_convert_arpabet_phone, phones))
    return normalize_stress(_STRESS_AFTER_ONSET.sub(_move_stress_mark, ipa))


def normalize_stress(ipa: str) -> str:
    """Leave one primary stress and no mark after it; a monosyllable has no mark at all."""
    if len(_SYLLABLE_NUCLEUS.findall(ipa)) == 1:
        return remove_stress(ipa)
    before, mark, after = ipa.rpartition(PRIMARY_STRESS)
    return demote_stress(before) + mark + remove_stress(after) if mark else ipa


def remove_stress(ipa: str) -> str:
    return ipa.replace(PRIMARY_STRESS, "").replace(SECONDARY_STRESS, "")


def demote_stress(ipa: str) -> str:
    return ipa.replace(PRIMARY_STRESS, SECONDARY_STRESS)


def mark_stress(ipa: str) -> str:
    """Write out the stress that a monosyllable leaves implicit."""
    return ipa if PRIMARY_STRESS in ipa else PRIMARY_STRESS + ipa.removeprefix(SECONDARY_STRESS)


def _move_stress_mark(match: re.Match[str]) -> str:
    onset, mark = match.groups()
    return f"{mark}{onset}"


def _convert_arpabet_phone(phone: str) -> str:
    if phone in _WEAK_ARPABET_VOWELS:
        return _WEAK_ARPABET_VOWELS[phone]
    symbol = phone.rstrip("012")
    return _ARPABET_STRESS.get(phone[-1], "") + _ARPABET.get(symbol, symbol.lower())
