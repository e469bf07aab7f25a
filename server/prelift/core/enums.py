from enum import StrEnum


class Language(StrEnum):
    EN = "en"
    DE = "de"
    FR = "fr"
    ES = "es"
    PL = "pl"
    TR = "tr"


class Role(StrEnum):
    DRIVER = "driver"
    MANAGER = "manager"


class AnswerValue(StrEnum):
    YES = "yes"
    NO = "no"


class NotOkAction(StrEnum):
    PHOTO = "photo"
    SHUTDOWN = "shutdown"


class Intensity(StrEnum):
    LIGHT = "light"
    NORMAL = "normal"
    HEAVY = "heavy"


class ChecklistStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"
    WITHDRAWN = "withdrawn"


class SessionState(StrEnum):
    """The state of an ended check. A check in progress exists only on the phone."""

    PASSED = "passed"
    FAILED = "failed"
    ABANDONED = "abandoned"


class DefectStatus(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"


class DefectMailPreference(StrEnum):
    ALL = "all"
    LOCKOUTS = "lockouts"
    NONE = "none"
