from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

from prelift.core.enums import Role


@dataclass(frozen=True, slots=True)
class MemberContext:
    """The caller's membership, which scopes every query of a request."""

    user_id: UUID
    org_id: UUID
    role: Role
    active: bool
    time_zone: ZoneInfo

    @property
    def is_manager(self) -> bool:
        return self.role is Role.MANAGER


@dataclass(frozen=True, slots=True)
class Identity:
    user_id: UUID
    token_id: UUID
    member: MemberContext | None
