"""CSV as Excel reads it."""

import csv
import re
from collections.abc import Iterable
from io import StringIO

from prelift.core.enums import Language

# Without it Excel assumes a legacy code page. A "sep=" line would make Excel ignore it.
BYTE_ORDER_MARK = "\ufeff"
# Excel breaks the row at a cell of more than 32,767 characters.
MAX_CELL_LENGTH = 32_000

_FORMULA_SIGN = r"[=+\-@\uff1d\uff0b\uff0d\uff20]"
# An Excel that expects another delimiter also starts a cell after that delimiter.
_FORMULA_START = re.compile(rf'(?:^|(?<=[,;\t\r\n]))(?="*{_FORMULA_SIGN})')
# Text such as 007, 3-12 or 1E5, which Excel would turn into another number or a date.
_NUMBER_LIKE = re.compile(r"(?![1-9]\d{0,10}$)\d[\d.,:/eE%-]+")


def escape_text(text: str) -> str:
    """Insert an apostrophe wherever Excel would evaluate or convert a user's `text`."""
    if _NUMBER_LIKE.fullmatch(text):
        return f"'{text}"
    escaped = _FORMULA_START.sub("'", text)
    return escaped if len(escaped) <= MAX_CELL_LENGTH else f"{escaped[:MAX_CELL_LENGTH]}…"


def format_rows(rows: Iterable[Iterable[object]], language: Language) -> str:
    # Excel splits at the locale's list separator: a semicolon wherever decimals take a comma.
    delimiter = "," if language is Language.EN else ";"
    output = StringIO()
    csv.writer(output, delimiter=delimiter).writerows(rows)
    return output.getvalue()
