from typing import Literal
from uuid import UUID

from pydantic import Field, RootModel

from prelift.core.schemas import Schema


class LiveAuthentication(Schema):
    """The client's first message."""

    token: str = Field(max_length=1000, repr=False)


class SignalEvent(Schema):
    """An event that names no record."""

    type: Literal[
        "ready",
        "heartbeat",
        "resync",
        "trucks_changed",
        "catalogue_changed",
        "defects_changed",
        "members_changed",
    ]


class CheckEvent(Schema):
    """A check or one of its photos has arrived or changed."""

    type: Literal["check_changed"]
    session_id: UUID


class ChecklistEvent(Schema):
    """A checklist was published or withdrawn."""

    type: Literal["checklist_changed"]
    checklist_id: UUID


class LockoutEvent(Schema):
    """A shutdown answer has locked a truck out."""

    type: Literal["truck_locked_out"]
    truck_id: UUID
    defect_id: UUID


Event = SignalEvent | CheckEvent | ChecklistEvent | LockoutEvent


class LiveEvent(RootModel[Event]):
    """A message from the server on the WebSocket /live."""


READY = SignalEvent(type="ready")
HEARTBEAT = SignalEvent(type="heartbeat")
RESYNC = SignalEvent(type="resync")
TRUCKS_CHANGED = SignalEvent(type="trucks_changed")
CATALOGUE_CHANGED = SignalEvent(type="catalogue_changed")
DEFECTS_CHANGED = SignalEvent(type="defects_changed")
MEMBERS_CHANGED = SignalEvent(type="members_changed")
