from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from prelift.core.codes import TypedCode
from prelift.core.enums import Language
from prelift.core.schemas import Name, Schema, UniqueItems
from prelift.organisations.time_zones import ACCEPTED_TIME_ZONES


def _require_time_zone(name: str) -> str:
    if name not in ACCEPTED_TIME_ZONES:
        raise ValueError("must be an IANA time zone name, such as Europe/Berlin")
    return name


TimeZoneName = Annotated[str, AfterValidator(_require_time_zone)]
LanguageList = Annotated[list[Language], Field(min_length=1, max_length=len(Language)), UniqueItems]


class OrganisationCreate(Schema):
    name: Name
    languages: LanguageList
    time_zone: TimeZoneName


class OrganisationJoin(Schema):
    invite_code: TypedCode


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


class OrganisationUpdate(Schema):
    name: Name | None = None
    languages: LanguageList | None = None
    time_zone: TimeZoneName | None = None


class TimeZoneList(Schema):
    items: list[str]
