"""The base classes of the API schemas, and the text types that they share."""

import re
import unicodedata
from collections.abc import Hashable
from typing import Annotated, TypeVar
from uuid import UUID, uuid4

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT", bound=Hashable)

# PostgreSQL stores neither NUL nor the lone surrogate that a length limit leaves of an emoji.
_UNSUPPORTED_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff]")


class Schema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class RepeatableCreate(Schema):
    # Excluded from dumps, which hold the record's content.
    id: UUID = Field(
        default_factory=uuid4,
        exclude=True,
        description="The new record's id. A repeat with it returns that record unchanged.",
    )


def clean_text(text: str) -> str:
    return _UNSUPPORTED_CHARACTERS.sub("", text).strip()


def _clean_multiline(value: object) -> object:
    # No NFC: it can lengthen a note past the limit that the phone checked, and so reject a check.
    return clean_text(value) if isinstance(value, str) else value


def _clean_single_line(value: object) -> object:
    if not isinstance(value, str):
        return value
    return " ".join(unicodedata.normalize("NFC", clean_text(value)).split())


def require_unique(items: list[ItemT]) -> list[ItemT]:
    if len(set(items)) != len(items):
        raise ValueError("items must be unique")
    return items


Multiline = BeforeValidator(_clean_multiline)
SingleLine = BeforeValidator(_clean_single_line)
UniqueItems = AfterValidator(require_unique)

Name = Annotated[str, StringConstraints(min_length=1, max_length=80), SingleLine]
