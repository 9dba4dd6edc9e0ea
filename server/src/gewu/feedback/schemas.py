from typing import Annotated

from fastapi import UploadFile
from pydantic import BeforeValidator

from gewu.catalogue.models import MAX_HEADWORD_LENGTH
from gewu.feedback.models import FeedbackCategory
from gewu.schemas import Schema, TrimmedText

MIN_TEXT_LENGTH = 10
MAX_TEXT_LENGTH = 1000


def _restore_line_breaks(value: object) -> object:
    # Form encoding turns each line break into CRLF, which would count as two characters.
    return value.replace("\r\n", "\n") if isinstance(value, str) else value


class FeedbackForm(Schema):
    category: FeedbackCategory
    text: Annotated[
        str,
        TrimmedText(min_length=MIN_TEXT_LENGTH, max_length=MAX_TEXT_LENGTH),
        BeforeValidator(_restore_line_breaks),
    ]
    headword: Annotated[str, TrimmedText(max_length=MAX_HEADWORD_LENGTH)] | None = None
    screenshot: UploadFile | None = None
