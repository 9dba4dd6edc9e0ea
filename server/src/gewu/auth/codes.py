"""Single-use sign-in codes. Each function that reads an address's row locks it."""

import hmac
import math
import secrets
from datetime import datetime, timedelta

from passlib.hash import pbkdf2_sha256
from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from gewu.auth.errors import ResendTooSoonError, TooManyFailuresError
from gewu.auth.models import SignInCode

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=60)
MAX_ATTEMPTS_PER_CODE = 5
MAX_FAILURES_PER_WINDOW = 20
FAILURE_WINDOW = timedelta(days=1)


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def start_resend_interval(session: Session, email: str, now: datetime) -> None:
    """Reserve the right to send a code to `email`, so that concurrent requests send one."""
    row = _lock_or_create_row(session, email, now)
    _check_failure_limit(row, now)
    if now < row.resend_allowed_at:
        raise ResendTooSoonError(retry_after_seconds=_count_seconds(now, row.resend_allowed_at))
    row.resend_allowed_at = now + RESEND_INTERVAL


def cancel_resend_interval(session: Session, email: str, now: datetime) -> None:
    _lock_or_create_row(session, email, now).resend_allowed_at = now


def store_code(session: Session, email: str, code: str, secret: SecretStr, now: datetime) -> None:
    """Replace the previous code of `email`."""
    row = _lock_or_create_row(session, email, now)
    row.code_hash = pbkdf2_sha256.hash(_compute_hmac(email, code, secret))
    row.expires_at = now + CODE_LIFETIME
    row.attempt_count = 0


def consume_code(session: Session, email: str, code: str, secret: SecretStr, now: datetime) -> bool:
    """Return whether `code` is valid. Commit in either case, so that a failure is counted."""
    row = session.get(SignInCode, email, with_for_update=True)
    if row is None:
        return False
    _check_failure_limit(row, now)
    if row.code_hash is None or now >= row.expires_at or row.attempt_count >= MAX_ATTEMPTS_PER_CODE:
        return False
    if not pbkdf2_sha256.verify(_compute_hmac(email, code, secret), row.code_hash):
        _count_failure(row, now)
        return False
    row.code_hash = None
    # The owner of the address may sign in on another device at once.
    row.resend_allowed_at = now
    return True


def delete_stale_codes(session: Session, now: datetime) -> None:
    """Delete the rows whose code and failure window have both ended."""
    stale_emails = (
        select(SignInCode.email)
        .where(SignInCode.expires_at < now - FAILURE_WINDOW, SignInCode.resend_allowed_at < now)
        .with_for_update(skip_locked=True)
    )
    session.execute(delete(SignInCode).where(SignInCode.email.in_(stale_emails)))


def _lock_or_create_row(session: Session, email: str, now: datetime) -> SignInCode:
    return session.scalars(
        insert(SignInCode)
        .values(email=email, expires_at=now, resend_allowed_at=now, failure_window_ends_at=now)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_={"email": email})
        .returning(SignInCode)
    ).one()


def _check_failure_limit(row: SignInCode, now: datetime) -> None:
    if row.failure_count >= MAX_FAILURES_PER_WINDOW and now < row.failure_window_ends_at:
        raise TooManyFailuresError(
            retry_after_seconds=_count_seconds(now, row.failure_window_ends_at)
        )


def _count_failure(row: SignInCode, now: datetime) -> None:
    if now >= row.failure_window_ends_at:
        row.failure_window_ends_at = now + FAILURE_WINDOW
        row.failure_count = 0
    row.failure_count += 1
    row.attempt_count += 1


def _compute_hmac(email: str, code: str, secret: SecretStr) -> bytes:
    # Without `secret`, a reader of the database cannot try the million possible codes.
    return hmac.digest(secret.get_secret_value().encode(), f"{email}:{code}".encode(), "sha256")


def _count_seconds(start: datetime, end: datetime) -> int:
    return math.ceil((end - start).total_seconds())
