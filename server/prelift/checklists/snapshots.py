"""Building and reading the immutable published versions of checklists."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from cachetools import LRUCache
from sqlmodel import and_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.checklists.schemas import ChecklistSnapshot
from prelift.core.enums import ChecklistStatus, Language
from prelift.core.errors import ApiError, ErrorCode, NotFoundError
from prelift.models import ChecklistRow, QuestionRow, SnapshotRow
from prelift.questions.schemas import SnapshotQuestion

IS_CURRENT_SNAPSHOT = and_(
    SnapshotRow.checklist_id == ChecklistRow.id, SnapshotRow.version == ChecklistRow.version
)

# Every upload needs its snapshot. Snapshots are immutable, so no process holds a stale entry.
_snapshot_cache: LRUCache[tuple[UUID, UUID, int], ChecklistSnapshot] = LRUCache(maxsize=256)


def build_snapshot_content(
    checklist: ChecklistRow, questions_by_id: Mapping[UUID, QuestionRow], languages: list[Language]
) -> dict[str, Any]:
    """Return the SnapshotRow values that publishing `checklist` now would store."""
    return {
        "name": checklist.name,
        "area": checklist.area,
        "intensity": checklist.intensity,
        "languages": languages,
        "questions": [
            SnapshotQuestion.model_validate(questions_by_id[question_id]).model_dump(mode="json")
            for question_id in checklist.question_ids
            # A reader holds no lock, so a question can be deleted between its queries.
            if question_id in questions_by_id
        ],
    }


async def get_snapshot(
    database: AsyncSession, org_id: UUID, checklist_id: UUID, version: int
) -> ChecklistSnapshot:
    cache_key = (org_id, checklist_id, version)
    if cached_snapshot := _snapshot_cache.get(cache_key):
        return cached_snapshot

    statement = (
        select(SnapshotRow, ChecklistRow.qr_token)
        .join(ChecklistRow)
        .where(ChecklistRow.org_id == org_id, ChecklistRow.id == checklist_id)
        .where(SnapshotRow.version == version)
    )
    match = (await database.exec(statement)).first()
    if match is None:
        raise NotFoundError(
            f"Checklist {checklist_id} has no version {version}", ["checklistId", "version"]
        )
    row, qr_token = match
    snapshot = ChecklistSnapshot(**row.model_dump(), qr_token=qr_token)
    _snapshot_cache[cache_key] = snapshot
    return snapshot


async def get_snapshot_by_token(
    database: AsyncSession, org_id: UUID, qr_token: str
) -> ChecklistSnapshot:
    statement = select(ChecklistRow).where(
        ChecklistRow.org_id == org_id, ChecklistRow.qr_token == qr_token
    )
    checklist = (await database.exec(statement)).first()
    if checklist is None or checklist.status is ChecklistStatus.DRAFT:
        raise NotFoundError("qrToken matches no published checklist")
    if checklist.status is ChecklistStatus.WITHDRAWN:
        raise ApiError(410, ErrorCode.CHECKLIST_WITHDRAWN, "The checklist is withdrawn")
    return await get_snapshot(database, org_id, checklist.id, checklist.version)
