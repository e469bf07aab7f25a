import re
import secrets

INVITE_CODE_LENGTH = 8

# Omits the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V.
_ALPHABET = "34679ACDEFGHJKMNPRTWXY"


def generate_invite_code() -> str:
    return "".join(secrets.choice(_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def normalise_invite_code(invite_code: str) -> str:
    """Drop spaces and hyphens, including the dashes that phone keyboards substitute."""
    return re.sub(r"[\s\u2010-\u2015-]", "", invite_code).upper()
