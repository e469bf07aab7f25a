"""Keyset pagination: a cursor holds the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from uuid import UUID

from pydantic import BaseModel, Field

from prelift.core.errors import InvalidInputError
from prelift.core.schemas import Schema
from prelift.core.time import ClientTimestamp


class PageQuery(Schema):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=50, ge=1, le=100)


class Cursor(BaseModel):
    timestamp: ClientTimestamp
    id: UUID
    # The leading sort key of a list that puts some rows first.
    has_priority: bool = False


def encode_cursor(cursor: Cursor) -> str:
    return urlsafe_b64encode(cursor.model_dump_json(exclude_defaults=True).encode()).decode()


def decode_cursor(encoded_cursor: str) -> Cursor:
    try:
        return Cursor.model_validate_json(urlsafe_b64decode(encoded_cursor))
    except ValueError:
        raise InvalidInputError("cursor is not a nextCursor value", ["cursor"]) from None
