"""Invite codes and reset codes, which people read out and type."""

import re
import secrets
from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from prelift.core.schemas import SingleLine

CODE_LENGTH = 8

# Omits the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V.
_ALPHABET = "34679ACDEFGHJKMNPRTWXY"


def generate_code() -> str:
    return "".join(secrets.choice(_ALPHABET) for _ in range(CODE_LENGTH))


def _normalise_code(code: str) -> str:
    """Drop spaces and hyphens, including the dashes that phone keyboards substitute."""
    return re.sub(r"[\s\u2010-\u2015-]", "", code).upper()


TypedCode = Annotated[
    str, StringConstraints(min_length=1, max_length=40), SingleLine, AfterValidator(_normalise_code)
]
