from concurrent.futures import ThreadPoolExecutor
from threading import Event

import httpx2

from tests.support.api import parse_error
from tests.support.images import create_image, upload_photo
from tests.support.servers import wait_until

PHONE_COUNT = 4
PHOTO_CONTENT = create_image()


class UploadLoad:
    """Phones that keep uploading shutdowns with a photo, and retry only unacknowledged requests."""

    def __init__(self, org):
        self.photo_ids_by_check = {}
        self.failure_count = 0
        self._org = org
        self._stop_requested = Event()

    def __enter__(self):
        self._executor = ThreadPoolExecutor(PHONE_COUNT)
        self._futures = [self._executor.submit(self._upload_checks) for _ in range(PHONE_COUNT)]
        return self

    def __exit__(self, *_):
        """Wait until each phone's current check and its photo are acknowledged."""
        self._stop_requested.set()
        self._executor.shutdown()
        for future in self._futures:
            future.result()

    def wait_for_uploads(self):
        expected_count = len(self.photo_ids_by_check) + 2 * PHONE_COUNT
        wait_until(lambda: len(self.photo_ids_by_check) >= expected_count)

    def _upload_checks(self):
        while not self._stop_requested.is_set():
            self._upload_check()

    def _upload_check(self):
        driver, photo = self._org.driver, self._org.build_photo("brakes")
        check = self._org.build_check({"brakes": "no"}, photos=[photo])
        self._retry_request(lambda: driver.request("POST", "/sessions", check))
        self._retry_request(lambda: upload_photo(driver, check["id"], photo["id"], PHOTO_CONTENT))
        self.photo_ids_by_check[check["id"]] = photo["id"]

    def _retry_request(self, send_request):
        def is_acknowledged():
            try:
                response = send_request()
                if response.is_success:
                    return True
                assert parse_error(response) == (503, "service_unavailable")
            except httpx2.TransportError:
                pass
            self.failure_count += 1
            return False

        wait_until(is_acknowledged)
