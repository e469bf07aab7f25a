from uuid import uuid4

from sqlmodel import delete

from prelift.core.pagination import Cursor, encode_cursor
from prelift.models import RateLimitRow
from tests.support.api import (
    NEW_PASSWORD,
    PASSWORD,
    create_user,
    generate_email,
    run_in_transaction,
)
from tests.support.images import create_image, upload_photo
from tests.support.organisation import (
    ORGANISATION,
    OrganisationFixture,
    build_question,
    build_truck,
)

# A caller can succeed at these only once.
_SINGLE_USE_OPERATIONS = {
    "changePassword",
    "createOrganisation",
    "deleteAccount",
    "joinOrganisation",
    "signOut",
}


class Scenario:
    """An organisation with a record of each kind, so that fuzzed requests reach the handlers."""

    def __init__(self, client):
        self._org = org = OrganisationFixture(client)
        self._missing_photo, stored_photo = org.build_photo("brakes"), org.build_photo("brakes")
        check = org.upload_check({"brakes": "no"}, photos=[self._missing_photo, stored_photo])
        upload_photo(org.driver, check["id"], stored_photo["id"])
        self._draft_id = org.add_draft()["id"]
        self._ids_by_resource = {
            "checklists": org.checklist["id"],
            "defects": org.get_answers(check["id"])["brakes"]["defect"]["id"],
            "members": org.driver.id,
            "photos": stored_photo["id"],
            "questions": org.add_question()["id"],
            "sessions": check["id"],
            "trucks": org.truck["id"],
        }
        self._reset_code = org.issue_reset_code(org.driver)
        self._cursor = encode_cursor(Cursor(timestamp=check["receivedAt"], id=check["id"]))
        self.record_ids = [
            *self._ids_by_resource.values(),
            *org.question_ids.values(),
            self._draft_id,
            self._missing_photo["id"],
        ]

    def get_caller(self, operation):
        if operation.id == "leaveOrganisation":
            return self._org.add_driver()
        if operation.id in _SINGLE_USE_OPERATIONS:
            return create_user(self._org.client)
        return self._org.manager

    def clear_rate_limits(self):
        run_in_transaction(self._org.client, lambda database: database.exec(delete(RateLimitRow)))

    def build_valid_values(self, operation):
        """Return values by field name. A field that is not named takes any value of its schema."""
        org = self._org
        values = {
            **ORGANISATION,
            **build_question(),
            **build_truck(),
            **org.build_checklist(),
            **org.build_check({"tyres": "no"}, photos=[org.build_photo("tyres")]),
            "id": self._ids_by_resource.get(operation.path.split("/")[1]),
            "code": self._reset_code,
            "currentPassword": PASSWORD,
            "cursor": self._cursor,
            "driverId": org.driver.id,
            "email": org.driver.email,
            "file": create_image((400, 300)),
            "inviteCode": org.record["inviteCode"],
            "newPassword": NEW_PASSWORD,
            "password": PASSWORD,
            "photoId": self._missing_photo["id"],
            "qrToken": org.checklist["qrToken"],
            "truckIds": [org.truck["id"]],
        }
        overrides = {
            "createChecklist": {"id": str(uuid4())},
            "createQuestion": {"id": str(uuid4())},
            "deleteChecklist": {"id": self._draft_id},
            "getTruckByModule": {"nfcModuleId": org.truck["nfcModuleId"]},
            "importStarterChecklist": {"id": str(uuid4())},
            "signUp": {"email": generate_email()},
            "uploadSession": {"id": org.build_check()["id"]},
        }
        return values | overrides.get(operation.id, {})
