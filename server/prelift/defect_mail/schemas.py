from pydantic import Field

from prelift.core.enums import DefectMailPreference
from prelift.core.schemas import Schema


class DefectMailUpdate(Schema):
    preference: DefectMailPreference


class DefectMailSettings(DefectMailUpdate):
    mail_configured: bool = Field(description="False when the server sends no mail at all.")
