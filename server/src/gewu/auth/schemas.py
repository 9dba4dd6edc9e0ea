from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator

from gewu.auth.codes import CODE_LENGTH
from gewu.schemas import Schema, TrimmedText

MAX_EMAIL_LENGTH = 254


def _normalize_email(email: str) -> str:
    address = validate_email(email, allow_smtputf8=False, check_deliverability=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


Email = Annotated[str, TrimmedText(max_length=MAX_EMAIL_LENGTH), AfterValidator(_normalize_email)]


class CodeRequest(Schema):
    email: Email


class VerifyRequest(Schema):
    email: Email
    code: Annotated[str, TrimmedText(min_length=CODE_LENGTH, max_length=CODE_LENGTH)]


class User(Schema):
    id: UUID
    email: str
    created_at: datetime


class VerifyResponse(Schema):
    token: str
    user: User
