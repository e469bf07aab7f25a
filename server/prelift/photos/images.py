from io import BytesIO

from anyio import to_thread
from PIL import Image, ImageOps

from prelift.core.errors import ApiError, ErrorCode

MAX_PHOTO_BYTES = 5 * 1024 * 1024
MAX_SIDE_PIXELS = 4096
# A progressive JPEG has about ten scans, and each costs a pass over all pixels.
MAX_SCAN_COUNT = 500
THUMBNAIL_SIZE = (320, 320)

_START_OF_SCAN = b"\xff\xda"


class InvalidPhotoError(ApiError):
    def __init__(self) -> None:
        detail = f"file must be a decodable JPEG of at most {MAX_SIDE_PIXELS} pixels per side"
        super().__init__(422, ErrorCode.PHOTO_INVALID, detail, ["file"])


async def create_thumbnail(content: bytes) -> bytes:
    """Validate the JPEG in `content` by decoding it, and return its thumbnail."""
    if len(content) > MAX_PHOTO_BYTES:
        raise ApiError(
            413, ErrorCode.PAYLOAD_TOO_LARGE, f"file exceeds {MAX_PHOTO_BYTES} bytes", ["file"]
        )
    try:
        return await to_thread.run_sync(_resize_jpeg, content)
    # Pillow has no common base class for the errors that corrupt data and metadata cause.
    except Exception as error:
        raise InvalidPhotoError from error


def _resize_jpeg(content: bytes) -> bytes:
    if content.count(_START_OF_SCAN) > MAX_SCAN_COUNT:
        raise ValueError("The scan count exceeds MAX_SCAN_COUNT")
    with Image.open(BytesIO(content), formats=["JPEG"]) as image:
        if max(image.size) > MAX_SIDE_PIXELS:
            raise ValueError(f"Image size {image.size} exceeds MAX_SIDE_PIXELS")
        image.thumbnail(THUMBNAIL_SIZE)
        output = BytesIO()
        ImageOps.exif_transpose(image).convert("RGB").save(output, "JPEG", quality=80)
        return output.getvalue()
