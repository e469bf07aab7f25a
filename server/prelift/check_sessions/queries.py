from collections.abc import Collection, Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement
from sqlalchemy.sql.selectable import LateralFromClause
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.auth.identity import MemberContext
from prelift.core.enums import SessionState
from prelift.core.errors import NotFoundError
from prelift.core.time import get_day_end, get_today
from prelift.models import AnswerRow, CheckSessionRow, PhotoRow


def build_visibility_condition(member: MemberContext) -> ColumnElement[bool]:
    """A manager sees the organisation's checks, and a driver only their own."""
    is_in_organisation = col(CheckSessionRow.org_id) == member.org_id
    if member.is_manager:
        return is_in_organisation
    return is_in_organisation & (col(CheckSessionRow.driver_id) == member.user_id)


async def get_visible_session(
    database: AsyncSession, member: MemberContext, session_id: UUID
) -> CheckSessionRow:
    statement = select(CheckSessionRow).where(
        CheckSessionRow.id == session_id, build_visibility_condition(member)
    )
    session = (await database.exec(statement)).first()
    if session is None:
        raise NotFoundError(f"Session {session_id} does not exist")
    return session


async def is_session_stored(database: AsyncSession, session_id: UUID) -> bool:
    statement = select(CheckSessionRow.id).where(CheckSessionRow.id == session_id)
    return (await database.exec(statement)).first() is not None


async def list_answers(database: AsyncSession, session_id: UUID) -> Sequence[AnswerRow]:
    return (await database.exec(select(AnswerRow).where(AnswerRow.session_id == session_id))).all()


async def list_photos(database: AsyncSession, session_ids: Collection[UUID]) -> Sequence[PhotoRow]:
    statement = (
        select(PhotoRow)
        .where(col(PhotoRow.session_id).in_(session_ids))
        .order_by(col(PhotoRow.sort_index))
    )
    return (await database.exec(statement)).all()


def build_last_check_subquery(
    correlation: ColumnElement[bool], time_zone: ZoneInfo
) -> LateralFromClause:
    """Select the latest passed or failed check for each outer row that `correlation` names."""
    return (
        select(CheckSessionRow)
        .where(
            correlation,
            CheckSessionRow.state != SessionState.ABANDONED,
            # A check from a phone whose clock is years ahead must not stay the latest.
            CheckSessionRow.finished_at < get_day_end(get_today(time_zone), time_zone),
        )
        .order_by(col(CheckSessionRow.finished_at).desc())
        .limit(1)
        .lateral()
    )
