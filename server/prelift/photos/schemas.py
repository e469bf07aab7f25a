from enum import StrEnum, auto
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from prelift.core.schemas import Schema


class PhotoSize(StrEnum):
    THUMBNAIL = auto()
    FULL = auto()


class PhotoUpload(Schema):
    photo_id: UUID
    file: UploadFile = Field(description="A JPEG of at most 5 MiB and 4096 pixels per side.")


class PhotoReceipt(Schema):
    id: UUID


class Photo(Schema):
    id: UUID
    note: str | None
    uploaded: bool = Field(description="False while the file is still on the driver's phone.")
