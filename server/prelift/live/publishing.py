"""Notifies every server process. PostgreSQL delivers at commit, and nothing after a rollback."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.live.schemas import Event

CHANNEL = "prelift_live"

_NOTIFY = text("SELECT pg_notify(:channel, :payload)")


class Broadcast(BaseModel):
    org_id: UUID
    managers_only: bool
    event: Event


class AccessChange(BaseModel):
    user_id: UUID


async def publish_to_members(database: AsyncSession, org_id: UUID, event: Event) -> None:
    await _send_notification(database, Broadcast(org_id=org_id, managers_only=False, event=event))


async def publish_to_managers(database: AsyncSession, org_id: UUID, event: Event) -> None:
    await _send_notification(database, Broadcast(org_id=org_id, managers_only=True, event=event))


async def publish_access_change(database: AsyncSession, user_id: UUID) -> None:
    """Make the open sockets of `user_id` authenticate again."""
    await _send_notification(database, AccessChange(user_id=user_id))


async def _send_notification(database: AsyncSession, notification: BaseModel) -> None:
    connection = await database.connection()
    parameters = {"channel": CHANNEL, "payload": notification.model_dump_json()}
    await connection.execute(_NOTIFY, parameters)
