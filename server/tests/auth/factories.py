from datetime import UTC, datetime

from gewu.auth import service
from gewu.auth.settings import AuthSettings

EMAIL = "ada@example.com"


def create_token(session, email=EMAIL, issued_at=None):
    """Sign one device in to the account of `email`, and commit."""
    now = issued_at or datetime.now(UTC)
    token = service.sign_in(session, email, AuthSettings().auth_secret, now).token
    session.commit()
    return token


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}
