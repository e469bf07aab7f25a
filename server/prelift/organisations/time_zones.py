from zoneinfo import available_timezones

ACCEPTED_TIME_ZONES = available_timezones() - {"localtime"}

_REGIONS = {
    "Africa",
    "America",
    "Antarctica",
    "Arctic",
    "Asia",
    "Atlantic",
    "Australia",
    "Europe",
    "Indian",
    "Pacific",
    "UTC",
}

# Omits legacy names such as EST5EDT, and Etc/GMT+1, whose sign is inverted.
LISTED_TIME_ZONES = sorted(name for name in ACCEPTED_TIME_ZONES if name.split("/")[0] in _REGIONS)
