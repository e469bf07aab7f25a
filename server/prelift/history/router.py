from typing import Annotated

from fastapi import APIRouter, Query

from prelift.auth.dependencies import CurrentMember
from prelift.core.database import Database
from prelift.core.parameters import PathId
from prelift.history import detail, listing
from prelift.history.schemas import HistoryPage, HistoryQuery, SessionDetail

router = APIRouter(tags=["history"])


@router.get("/history")
async def list_history(
    query: Annotated[HistoryQuery, Query()], member: CurrentMember, database: Database
) -> HistoryPage:
    """List checks, newest first. A driver gets only their own."""
    return await listing.list_history(database, member, query)


@router.get("/sessions/{id}")
async def get_session(
    session_id: PathId, member: CurrentMember, database: Database
) -> SessionDetail:
    """Return a check to its author or to a manager."""
    return await detail.get_session_detail(database, member, session_id)
