from typing import Annotated

import pytest
from pydantic import ValidationError

from gewu.schemas import Schema, TrimmedText


class Note(Schema):
    short_text: Annotated[str, TrimmedText(min_length=2, max_length=3)]


def test_json_names_are_camel_case():
    assert Note(short_text="abc").model_dump(by_alias=True) == {"shortText": "abc"}


@pytest.mark.parametrize(
    ("text", "expected"), [(" abc\n", "abc"), ("\ufeff\u3000带宽", "带宽"), ("𬭊😀𬭊", "𬭊😀𬭊")]
)
def test_length_counts_code_points_after_trimming(text, expected):
    assert Note(short_text=text).short_text == expected


@pytest.mark.parametrize(
    ("text", "error_type"),
    [
        (" a  ", "string_too_short"),
        ("abcd", "string_too_long"),
        ("a\x00b", "invalid_character"),
        ("a\ud83d", "invalid_character"),
        (123, "string_type"),
    ],
)
def test_invalid_text_is_refused(text, error_type):
    with pytest.raises(ValidationError, match=error_type):
        Note(short_text=text)
