from datetime import datetime
from uuid import UUID

from pydantic import Field

from prelift.core.enums import Role, SessionState
from prelift.core.schemas import Schema
from prelift.core.time import LocalDate, LocalDateTime


class UserSummary(Schema):
    id: UUID
    display_name: str


class MemberLastCheck(Schema):
    id: UUID
    state: SessionState
    finished_at: datetime
    finished_at_local: LocalDateTime
    fleet_number: str


class Member(UserSummary):
    role: Role
    active: bool
    email: str | None = Field(description="Null after leaving or account deletion.")
    last_check: MemberLastCheck | None = Field(description="The latest passed or failed check.")
    reset_code_allowed: bool = Field(description="An active driver who has never been a manager.")


class MemberList(Schema):
    items: list[Member]
    today: LocalDate


class MemberUpdate(Schema):
    role: Role | None = None
    active: bool | None = Field(default=None, description="False also revokes all tokens.")
