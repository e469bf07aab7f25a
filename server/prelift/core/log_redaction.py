"""Keeps passwords, tokens and codes out of the logs that uvicorn and APScheduler write."""

import logging
import re
from errno import errorcode
from traceback import format_tb

_LOGGER_NAMES = ("uvicorn.access", "uvicorn.error", "apscheduler.executors.default")
# The only secret that the API takes in a URL.
_QR_TOKEN = re.compile(r"(?<=/by-token/).+")


def install_log_redaction() -> None:
    for name in _LOGGER_NAMES:
        logging.getLogger(name).addFilter(_redact_record)


def describe_exception(error: BaseException) -> str:
    """Name `error` without its message, which can quote a row, a parameter or DATABASE_URL."""
    parts = (
        type(error).__name__,
        errorcode.get(getattr(error, "errno", 0)),
        getattr(error, "sqlstate", None),
        getattr(error, "constraint_name", None),
    )
    return " ".join(filter(None, parts))


def _redact_record(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            _QR_TOKEN.sub("[redacted]", argument) if isinstance(argument, str) else argument
            for argument in record.args
        )
    if record.exc_info and (error := record.exc_info[1]):
        record.exc_text = _format_traceback(error)
        record.exc_info = None
    return True


def _format_traceback(error: BaseException) -> str:
    causes = [error.__cause__] if error.__cause__ else []
    if isinstance(error, BaseExceptionGroup):
        causes += error.exceptions
    frames = "".join(format_tb(error.__traceback__))
    own_text = f"Traceback (most recent call last):\n{frames}{describe_exception(error)}"
    return "\n".join([*map(_format_traceback, causes), own_text])
