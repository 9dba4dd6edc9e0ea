"""Check constraints whose names tell an editor what is wrong with a row."""

from sqlalchemy import CheckConstraint

MAX_SLUG_LENGTH = 64


def require_slug(column_name: str) -> CheckConstraint:
    """Require a value that is safe in a URL, a file name and an entry id."""
    return CheckConstraint(
        f"{column_name} ~ '^[a-z0-9-]{{1,{MAX_SLUG_LENGTH}}}$'",
        name=f"{column_name}_is_lowercase_with_hyphens",
    )


def require_text(*column_names: str) -> list[CheckConstraint]:
    """Refuse blank values. A nullable column still accepts NULL."""
    return [CheckConstraint(rf"{name} ~ '\S'", name=f"{name}_not_blank") for name in column_names]
