"""The base of every request and response schema, and the rules for users' text."""

import re
from dataclasses import dataclass

from pydantic import BaseModel, ConfigDict, GetCoreSchemaHandler
from pydantic.alias_generators import to_camel
from pydantic_core import CoreSchema, PydanticCustomError, core_schema

# What JavaScript's String.trim removes, so that the app and the server count the same length.
_TRIMMED_CHARACTERS = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
# PostgreSQL cannot store NUL, and UTF-8 cannot encode an unpaired surrogate.
_UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


class Schema(BaseModel):
    """snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
        ser_json_bytes="base64",
        val_json_bytes="base64",
    )


@dataclass(frozen=True, kw_only=True)
class TrimmedText:
    """Trims a string, then limits its code points: `Annotated[str, TrimmedText(max_length=9)]`."""

    min_length: int = 1
    max_length: int

    def __get_pydantic_core_schema__(
        self, source_type: object, handler: GetCoreSchemaHandler
    ) -> CoreSchema:
        return core_schema.no_info_before_validator_function(
            _trim_text,
            core_schema.str_schema(min_length=self.min_length, max_length=self.max_length),
        )


def _trim_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    if _UNSTORABLE_CHARACTER.search(value):
        raise PydanticCustomError("invalid_character", "String holds NUL or an unpaired surrogate")
    return value.strip(_TRIMMED_CHARACTERS)
