"""Keeps query strings, which hold what users look up, out of Uvicorn's access log."""

import logging


def redact_query_strings() -> None:
    logging.getLogger("uvicorn.access").addFilter(_strip_query_string)


def _strip_query_string(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True
