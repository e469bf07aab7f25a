from uuid import uuid4

from tests.support.api import parse_error, run_concurrently
from tests.support.images import create_image, upload_photo


def test_uploaded_photo_is_downloaded_unchanged(photo):
    content = create_image()
    assert photo.upload(content).json() == {"id": photo.id}
    response = photo.download()
    assert (response.headers["content-type"], response.content) == ("image/jpeg", content)


def test_author_downloads_their_own_photo(org, photo):
    photo.upload()
    assert org.driver.request("GET", f"/photos/{photo.id}").status_code == 200


def test_manager_uploads_for_the_author(org, photo):
    assert upload_photo(org.manager, photo.check["id"], photo.id).status_code == 200


def test_uploaded_photo_is_no_longer_missing(org, photo):
    photo.upload()
    assert org.driver.post("/sessions", photo.check)["missingPhotoIds"] == []


def test_repeat_keeps_the_first_file(photo):
    content = create_image(colour="red")
    photo.upload(content)
    assert photo.upload(create_image(colour="blue")).status_code == 200
    assert photo.download().content == content


def test_simultaneous_uploads_leave_one_file_per_size(photo, settings):
    earlier_files = set(settings.photo_directory.glob("*/*"))
    responses = run_concurrently(*[photo.upload] * 5)
    assert [response.status_code for response in responses] == [200] * 5
    assert len(set(settings.photo_directory.glob("*/*")) - earlier_files) == 2
    assert photo.download().status_code == 200


def test_undeclared_photo_gets_404(org, photo):
    response = upload_photo(org.driver, photo.check["id"], str(uuid4()))
    assert parse_error(response) == (404, "photo_not_declared", "photoId")


def test_photo_cannot_be_uploaded_through_another_session(other_org, photo):
    response = upload_photo(other_org.driver, other_org.upload_check()["id"], photo.id)
    assert parse_error(response) == (404, "photo_not_declared", "photoId")


def test_photo_that_has_not_arrived_gets_404(photo):
    assert parse_error(photo.download()) == (404, "photo_not_uploaded")
