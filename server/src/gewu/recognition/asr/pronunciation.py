"""Converts an entry's US transcription to the phones of the acoustic model."""

import re

_PHONES_BY_IPA = {
    "ɑ": "AA", "æ": "AE", "ʌ": "AH", "ə": "AH", "ɔ": "AO", "aʊ": "AW", "aɪ": "AY", "e": "EH",
    "ɜːr": "ER", "ər": "ER", "eɪ": "EY", "ɪ": "IH", "i": "IY", "oʊ": "OW", "ɔɪ": "OY", "ʊ": "UH",
    "u": "UW", "a": "AA", "o": "OW", "ɜ": "ER",
    "tʃ": "CH", "ð": "DH", "ɡ": "G", "h": "HH", "dʒ": "JH", "ŋ": "NG", "ʃ": "SH", "θ": "TH",
    "j": "Y", "ʒ": "ZH", "x": "K",
} | {consonant: consonant.upper() for consonant in "bdfklmnprstvwz"}  # fmt: skip
_IPA_PHONE = re.compile("|".join(sorted(_PHONES_BY_IPA, key=len, reverse=True)))


def convert_ipa_to_phones(ipa: str) -> str:
    """Return space-separated ARPAbet phones. The model has no stress and no vowel length."""
    return " ".join(_PHONES_BY_IPA[symbol] for symbol in _IPA_PHONE.findall(ipa))
