import logging
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from prelift.localisation.translator import Translator
from prelift.models import PhotoRow
from prelift.photos.schemas import PhotoSize
from prelift.photos.storage import get_photo_path

# In base64 this stays below 10 MB, a common limit of mail servers.
MAX_ATTACHMENT_BYTES = 6 * 1024 * 1024

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PhotoAttachment:
    question_id: UUID
    file_name: str
    content: bytes
    # The HTML part shows the thumbnail, and refers to it by `content_id`.
    thumbnail: bytes
    content_id: str


def read_attachments(
    photos: Iterable[PhotoRow], photo_directory: Path, translator: Translator, max_bytes: int
) -> list[PhotoAttachment]:
    """Read those of `photos` that fit into `max_bytes`. An unreadable file is left out."""
    attachments = []
    remaining_bytes = max_bytes
    for photo in photos:
        paths = [
            get_photo_path(photo_directory, str(photo.storage_key), size)
            for size in (PhotoSize.FULL, PhotoSize.THUMBNAIL)
        ]
        try:
            byte_count = sum(path.stat().st_size for path in paths)
            if byte_count > remaining_bytes:
                continue
            content, thumbnail = (path.read_bytes() for path in paths)
        except OSError as error:
            logger.error("Photo %s is unreadable: %r", photo.id, error)
            continue
        remaining_bytes -= byte_count
        file_name = translator.translate("defect_mail.file_name", number=photo.sort_index + 1)
        attachments.append(
            PhotoAttachment(photo.question_id, file_name, content, thumbnail, f"{photo.id}@prelift")
        )
    return attachments
