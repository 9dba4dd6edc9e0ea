"""Turns Pydantic's validation failures into messages that a user can read."""

from fastapi.exceptions import RequestValidationError

from gewu.errors import InvalidInputError
from gewu.localization import LocalizedText

_DEFAULT_MESSAGE = LocalizedText(en="“{field}” is not valid.", zh="“{field}”无效。")
_MESSAGES_BY_ERROR_TYPE = {
    "missing": LocalizedText(en="“{field}” is required.", zh="缺少“{field}”。"),
    "string_too_short": LocalizedText(
        en="“{field}” needs {min_length:,} or more characters.",
        zh="“{field}”至少需要 {min_length} 个字符。",
    ),
    "string_too_long": LocalizedText(
        en="“{field}” can have at most {max_length:,} characters.",
        zh="“{field}”不能超过 {max_length} 个字符。",
    ),
    "too_long": LocalizedText(
        en="“{field}” can have at most {max_length:,} items.",
        zh="“{field}”不能超过 {max_length} 项。",
    ),
    "greater_than_equal": LocalizedText(
        en="“{field}” must be at least {ge}.", zh="“{field}”不能小于 {ge}。"
    ),
    "less_than_equal": LocalizedText(
        en="“{field}” must be at most {le}.", zh="“{field}”不能大于 {le}。"
    ),
    "invalid_character": LocalizedText(
        en="“{field}” contains an unsupported character.", zh="“{field}”包含不支持的字符。"
    ),
}


def convert_validation_error(validation_error: RequestValidationError) -> InvalidInputError:
    """Describe the first failure by its field and limit, without echoing the input."""
    failure = validation_error.errors()[0]
    field = next(part for part in reversed(failure["loc"]) if isinstance(part, str))
    template = _MESSAGES_BY_ERROR_TYPE.get(failure["type"], _DEFAULT_MESSAGE)
    error = InvalidInputError()
    error.message = template.format(**{**failure.get("ctx", {}), "field": field})
    return error
