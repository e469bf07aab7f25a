"""Streams the history in batches. No database connection is held while the client reads."""

from collections import defaultdict
from collections.abc import AsyncIterator, Sequence

from anyio import CancelScope
from anyio.lowlevel import checkpoint
from sqlalchemy.orm import aliased
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.accounts.service import get_language
from prelift.auth.identity import MemberContext
from prelift.core.database import SessionFactory, Values, fetch_values
from prelift.defects.queries import list_session_records
from prelift.history.export_rows import RowBuilder
from prelift.history.listing import SELECT_HISTORY, build_conditions, build_cursor, build_parameters
from prelift.history.schemas import HistoryFilter
from prelift.history.spreadsheet import BYTE_ORDER_MARK, format_rows
from prelift.localisation.translator import get_translator
from prelift.models import CheckSessionRow, OrganisationRow, SnapshotRow, UserRow

# Other requests wait while one batch is formatted.
BATCH_SIZE = 500

_Sender = aliased(UserRow)
_SELECT_EXPORT = (
    SELECT_HISTORY.add_columns(
        col(CheckSessionRow.version),
        col(CheckSessionRow.received_at),
        col(SnapshotRow.name).label("checklist_name"),
        col(_Sender.display_name).label("sender_name"),
    )
    .join_from(CheckSessionRow, SnapshotRow)
    .outerjoin(_Sender, col(_Sender.id) == CheckSessionRow.sent_by_id)
)


async def create_row_builder(database: AsyncSession, manager: MemberContext) -> RowBuilder:
    translator = get_translator(await get_language(database, manager.user_id))
    organisation = await database.get_one(OrganisationRow, manager.org_id)
    return RowBuilder(translator, manager.time_zone, organisation.languages)


async def stream_csv(
    session_factory: SessionFactory,
    manager: MemberContext,
    filters: HistoryFilter,
    builder: RowBuilder,
) -> AsyncIterator[str]:
    """Yield the file. An error must propagate: it aborts the response before its final chunk."""
    language = builder.translator.language
    yield BYTE_ORDER_MARK + format_rows([builder.build_header()], language)

    cursor = None
    while True:
        parameters = build_parameters(filters, cursor, manager.time_zone)
        statement = _SELECT_EXPORT.where(*build_conditions(manager, parameters)).limit(BATCH_SIZE)
        # A disconnect cancels here and not in a query, which would cost the pool its connection.
        await checkpoint()
        with CancelScope(shield=True):
            async with session_factory() as database:
                checks = await fetch_values(database, statement, **parameters)
                rows = await _build_rows(database, checks, builder)
        yield format_rows(rows, language)
        if len(checks) < BATCH_SIZE:
            return
        cursor = build_cursor(checks[-1])


async def _build_rows(
    database: AsyncSession, checks: Sequence[Values], builder: RowBuilder
) -> list[list[object]]:
    session_ids = [check["id"] for check in checks if check["defect_count"]]
    records = defaultdict(list)
    for record in await list_session_records(database, session_ids):
        records[record.defect.session_id].append(record)
    return [builder.build_row(check, records[check["id"]]) for check in checks]
