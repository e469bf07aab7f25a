from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from prelift.auth.dependencies import CurrentManager, CurrentMember
from prelift.core.database import Database, SessionFactory
from prelift.core.parameters import PathId
from prelift.core.time import get_today
from prelift.history import detail, export, listing
from prelift.history.filter_ids import require_filter_ids
from prelift.history.schemas import HistoryFilter, HistoryPage, HistoryQuery, SessionDetail

router = APIRouter(tags=["history"])

_CSV_RESPONSE = {"content": {"text/csv": {"schema": {"type": "string"}}}}


@router.get("/history")
async def list_history(
    query: Annotated[HistoryQuery, Query()], member: CurrentMember, database: Database
) -> HistoryPage:
    """List checks, newest first. A driver gets only their own."""
    return await listing.list_history(database, member, query)


@router.get("/history/export", response_class=StreamingResponse, responses={200: _CSV_RESPONSE})
async def export_history(
    filters: Annotated[HistoryFilter, Query()],
    manager: CurrentManager,
    database: Database,
    session_factory: SessionFactory,
) -> StreamingResponse:
    """Stream the matching checks as CSV in the caller's language, newest first."""
    await require_filter_ids(database, manager.org_id, filters)
    builder = await export.create_row_builder(database, manager)
    file_name = builder.translator.translate("export.file_name", date=get_today(manager.time_zone))
    return StreamingResponse(
        export.stream_csv(session_factory, manager, filters, builder),
        media_type="text/csv",
        headers={
            "Content-Disposition": f'attachment; filename="{file_name}"',
        },
    )


@router.get("/sessions/{id}")
async def get_session(
    session_id: PathId, member: CurrentMember, database: Database
) -> SessionDetail:
    """Return a check to its author or to a manager."""
    return await detail.get_session_detail(database, member, session_id)
