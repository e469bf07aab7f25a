from datetime import date
from zoneinfo import ZoneInfo

import pytest

from prelift.core.time import get_day_end, get_day_start


@pytest.mark.parametrize(("day", "hours"), [(date(2026, 3, 29), 23), (date(2026, 10, 25), 25)])
def test_day_bounds_follow_daylight_saving_time(day, hours):
    zone = ZoneInfo("Europe/Berlin")
    assert get_day_end(day, zone).timestamp() - get_day_start(day, zone).timestamp() == hours * 3600
