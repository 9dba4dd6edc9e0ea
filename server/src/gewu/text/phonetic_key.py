"""A Metaphone-style sound key. `src/lib/text/phonetic-key.ts` is the app's twin of this module."""

import re

# Applied in order. Upper case marks a finished sound: X is "sh", 0 is "th", A a leading vowel.
_RULES = tuple(
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"[^a-z]", ""),
        (r"^[gkmp](?=n)|^p(?=[st])|^w(?=r)", ""),
        (r"mb$|mn$", "M"),
        (r"ph", "F"),
        (r"ch(?=[lnr])", "K"),
        (r"t?ch|sh|(?:ss|[cst])i(?=[ao])", "X"),
        (r"th", "0"),
        (r"^x|z|c(?=[eiy])", "S"),
        (r"x", "KS"),
        (r"d?g(?=[eiy])", "J"),
        (r"\Bgh(?![aeiou])|g(?=n$)", ""),
        (r"[cgq]", "K"),
        (r"d", "T"),
        (r"v", "F"),
        (r"^wh?", "W"),
        (r"^[aeiouy]", "A"),
        (r"^h", "H"),
        (r"[aeiouyhw]", ""),
    )
)
_REPEATED_SOUND = re.compile(r"(.)(?=\1)")


def build_phonetic_key(search_key: str) -> str:
    """Return a key that similar-sounding words share; it is empty without a Latin letter."""
    sounds = search_key
    for pattern, replacement in _RULES:
        sounds = pattern.sub(replacement, sounds)
    return _REPEATED_SOUND.sub("", sounds.upper())
