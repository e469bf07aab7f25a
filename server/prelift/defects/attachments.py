"""The photos and notes that a driver attached to an answer."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, text
from sqlalchemy.dialects.postgresql import JSON, aggregate_order_by
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.core.database import Values, fetch_values
from prelift.models import AnswerRow, PhotoRow

_PHOTO = func.json_build_object(
    *(text("'id'"), PhotoRow.id),
    *(text("'note'"), func.nullif(PhotoRow.note, "")),
    *(text("'uploaded'"), col(PhotoRow.storage_key).is_not(None)),
)
# Aggregates PhotoRow to the values of each Photo, in the order taken.
_PHOTOS = func.coalesce(
    func.json_agg(aggregate_order_by(_PHOTO, col(PhotoRow.sort_index))),
    func.json_build_array(),
    type_=JSON,
).label("photos")

# A column for statements that select from AnswerRow.
ANSWER_PHOTOS = (
    select(_PHOTOS)
    .where(PhotoRow.session_id == AnswerRow.session_id)
    .where(PhotoRow.question_id == AnswerRow.question_id)
    .correlate(AnswerRow)
    .label("photos")
)

_SELECT_SESSION_PHOTOS = (
    select(col(PhotoRow.question_id), _PHOTOS)
    .where(col(PhotoRow.session_id) == bindparam("session_id"))
    .group_by(col(PhotoRow.question_id))
)


async def load_session_photos(database: AsyncSession, session_id: UUID) -> dict[UUID, list[Values]]:
    """Map question ids to the photos of one check. An unanswered question can have photos too."""
    rows = await fetch_values(database, _SELECT_SESSION_PHOTOS, session_id=session_id)
    return {row["question_id"]: row["photos"] for row in rows}


def collect_notes(answer_note: str | None, photos: Iterable[Values]) -> list[str]:
    """Return the distinct non-empty notes of an answer and its photos."""
    notes = [answer_note] if answer_note else []
    for photo in photos:
        if photo["note"] and photo["note"] not in notes:
            notes.append(photo["note"])
    return notes
