from io import BytesIO

import pytest
from PIL import ExifTags, Image

from prelift.photos.images import MAX_PHOTO_BYTES, MAX_SCAN_COUNT, MAX_SIDE_PIXELS
from tests.support.api import parse_error
from tests.support.images import create_image


def get_thumbnail_size(photo):
    return Image.open(BytesIO(photo.download(size="thumbnail").content)).size


def test_thumbnail_fits_320_pixels(photo):
    photo.upload(create_image((1600, 1200)))
    assert get_thumbnail_size(photo) == (320, 240)


def test_thumbnail_follows_the_exif_orientation(photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    photo.upload(create_image((1600, 1200), exif=exif))
    assert get_thumbnail_size(photo) == (240, 320)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<html>", id="text"),
        pytest.param(create_image(image_format="PNG"), id="PNG"),
        pytest.param(create_image()[:2000], id="truncated"),
        pytest.param(create_image((MAX_SIDE_PIXELS + 1, 8)), id="too wide"),
    ],
)
def test_invalid_image_gets_422(photo, content):
    assert parse_error(photo.upload(content)) == (422, "photo_invalid", "file")


def test_oversized_file_gets_413(photo):
    content = create_image().ljust(MAX_PHOTO_BYTES + 1)
    assert parse_error(photo.upload(content)) == (413, "payload_too_large", "file")


def test_progressive_jpeg_is_accepted(photo):
    assert photo.upload(create_image(progressive=True)).status_code == 200


def test_jpeg_with_too_many_scans_gets_422(photo):
    content = create_image(progressive=True)
    last_scan, end_marker = content[content.rindex(b"\xff\xda") : -2], content[-2:]
    response = photo.upload(content[:-2] + last_scan * MAX_SCAN_COUNT + end_marker)
    assert parse_error(response) == (422, "photo_invalid", "file")
