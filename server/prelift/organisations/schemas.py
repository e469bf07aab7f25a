from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints

from prelift.core.enums import Language
from prelift.core.schemas import Name, Schema, SingleLine, UniqueItems

_TIME_ZONE_NAMES = available_timezones() - {"localtime"}


def _require_time_zone(name: str) -> str:
    if name not in _TIME_ZONE_NAMES:
        raise ValueError("must be an IANA time zone name, such as Europe/Berlin")
    return name


TimeZoneName = Annotated[str, AfterValidator(_require_time_zone)]
LanguageList = Annotated[list[Language], Field(min_length=1, max_length=len(Language)), UniqueItems]


class OrganisationCreate(Schema):
    name: Name
    languages: LanguageList
    time_zone: TimeZoneName


class OrganisationJoin(Schema):
    invite_code: Annotated[str, StringConstraints(min_length=1, max_length=40), SingleLine]


class OrganisationSummary(Schema):
    """What every member sees."""

    id: UUID
    name: str
    languages: list[Language]
    time_zone: str


class Organisation(OrganisationSummary):
    """What managers see."""

    invite_code: str
    created_at: datetime
