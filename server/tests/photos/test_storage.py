import errno
import os
from unittest.mock import Mock

import pytest

from tests.support.api import parse_error


def test_failed_write_leaves_no_file_and_no_record(photo, settings, monkeypatch):
    earlier_files = set(settings.photo_directory.glob("*/*"))
    monkeypatch.setattr(os, "fsync", Mock(side_effect=[None, OSError(errno.ENOSPC, "Disk full")]))
    with pytest.raises(OSError, match="Disk full"):
        photo.upload()

    assert set(settings.photo_directory.glob("*/*")) == earlier_files
    assert parse_error(photo.download()) == (404, "photo_not_uploaded")
