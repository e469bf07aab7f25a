"""One check with its questions as they were asked."""

from collections.abc import Sequence
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.auth.identity import MemberContext
from prelift.check_sessions.queries import get_visible_session, list_answers
from prelift.checklists.snapshots import get_snapshot
from prelift.core.database import fetch_values
from prelift.core.enums import SessionState
from prelift.core.time import convert_to_local
from prelift.defects.attachments import collect_notes, load_session_photos
from prelift.defects.detail import load_session_defects
from prelift.history.listing import SELECT_HISTORY, build_history_item
from prelift.history.schemas import AnswerDetail, AnswerResult, SessionDetail
from prelift.members.schemas import UserSummary
from prelift.models import CheckSessionRow, UserRow
from prelift.questions.schemas import SnapshotQuestion


async def get_session_detail(
    database: AsyncSession, member: MemberContext, session_id: UUID
) -> SessionDetail:
    session = await get_visible_session(database, member, session_id)
    snapshot = await get_snapshot(database, member.org_id, session.checklist_id, session.version)
    sender = await database.get(UserRow, session.sent_by_id) if session.sent_by_id else None
    [row] = await fetch_values(
        database, SELECT_HISTORY.where(col(CheckSessionRow.id) == session_id)
    )
    return SessionDetail(
        **build_history_item(row, member.time_zone),
        org_id=session.org_id,
        checklist_id=session.checklist_id,
        checklist_name=snapshot.name,
        version=session.version,
        language=session.language,
        started_at_local=convert_to_local(session.started_at, member.time_zone),
        received_at=session.received_at,
        received_at_local=convert_to_local(session.received_at, member.time_zone),
        sent_by=UserSummary.model_validate(sender) if sender else None,
        answers=await _describe_answers(database, session, snapshot.questions, member.time_zone),
    )


async def _describe_answers(
    database: AsyncSession,
    session: CheckSessionRow,
    questions: Sequence[SnapshotQuestion],
    time_zone: ZoneInfo,
) -> list[AnswerDetail]:
    answers = {answer.question_id: answer for answer in await list_answers(database, session.id)}
    photos_by_question = await load_session_photos(database, session.id)
    defects = await load_session_defects(database, session.id, time_zone)

    has_shutdown = any(defect.locks_out for defect in defects.values())
    has_ended_early = has_shutdown or session.state is SessionState.ABANDONED
    last_answered_index = max(
        (index for index, question in enumerate(questions) if question.id in answers), default=-1
    )

    details = []
    for index, question in enumerate(questions):
        answer = answers.get(question.id)
        photos = photos_by_question.get(question.id, [])
        if answer:
            result = AnswerResult.DEFECT if question.id in defects else AnswerResult.OK
        elif has_ended_early and index > last_answered_index:
            result = AnswerResult.UNANSWERED
        else:
            result = AnswerResult.SKIPPED
        details.append(
            AnswerDetail(
                question=question,
                result=result,
                value=answer.value if answer else None,
                answered_at=answer.answered_at if answer else None,
                notes=collect_notes(answer.note, photos) if answer else [],
                photos=photos,
                defect=defects.get(question.id),
            )
        )
    return details
