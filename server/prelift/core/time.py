from datetime import UTC, date, datetime, time, timedelta
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, AwareDatetime, Field, WithJsonSchema

MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9999, 1, 1, tzinfo=UTC)


def _clamp_timestamp(timestamp: datetime) -> datetime:
    return min(max(timestamp, MIN_TIMESTAMP), MAX_TIMESTAMP).astimezone(UTC)


def _clamp_date(day: date) -> date:
    return min(max(day, MIN_TIMESTAMP.date()), MAX_TIMESTAMP.date())


# A wrong phone clock must not reject a check, so a value that would overflow in a time zone
# conversion is clamped instead of refused.
ClientTimestamp = Annotated[AwareDatetime, AfterValidator(_clamp_timestamp)]
ClientDate = Annotated[date, AfterValidator(_clamp_date)]

LocalDateTime = Annotated[
    datetime,
    WithJsonSchema(
        {
            "type": "string",
            "description": "ISO 8601 in the organisation's time zone, without an offset.",
            "examples": ["2026-03-02T06:12:00"],
        }
    ),
]
LocalDate = Annotated[date, Field(description="A day in the organisation's time zone.")]


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_today(time_zone: ZoneInfo) -> date:
    return datetime.now(time_zone).date()


def get_day_start(day: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, time_zone)


def get_day_end(day: date, time_zone: ZoneInfo) -> datetime:
    """Return the exclusive upper bound of `day`."""
    return get_day_start(day + timedelta(days=1), time_zone)


def convert_to_local(timestamp: datetime, time_zone: ZoneInfo) -> datetime:
    """Return the naive local time in whole seconds."""
    local = timestamp.astimezone(time_zone)
    # Runs for each row of a list, and takes half the time of datetime.replace.
    return datetime(local.year, local.month, local.day, local.hour, local.minute, local.second)  # noqa: DTZ001
