from uuid import UUID

from prelift.core.enums import Role
from prelift.core.schemas import Schema


class UserSummary(Schema):
    id: UUID
    display_name: str


class Member(UserSummary):
    role: Role
    active: bool


class MemberList(Schema):
    items: list[Member]
