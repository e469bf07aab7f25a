from datetime import UTC, datetime, time, timedelta
from functools import cached_property
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from prelift.questions.schemas import QuestionCreate
from prelift.questions.service import create_question
from tests.support.api import create_user, run_in_transaction

ORGANISATION = {"name": "Test Warehouse", "languages": ["en", "de"], "timeZone": "Europe/Berlin"}

# The questions of the default checklist, by category.
QUESTION_RULES = {
    "brakes": {"mandatory": True, "okAnswer": "yes", "onNotOk": "shutdown"},
    "mirrors": {"mandatory": False, "okAnswer": "yes", "onNotOk": "photo"},
    "hydraulics": {"mandatory": True, "okAnswer": "no", "onNotOk": "shutdown"},
    "tyres": {"mandatory": True, "okAnswer": "yes", "onNotOk": "photo"},
}


def build_question(**overrides):
    texts = {"en": "Does the brake hold?"}
    return {"category": "brakes", "texts": texts, **QUESTION_RULES["brakes"], **overrides}


def build_truck(**overrides):
    suffix = uuid4().hex[:8]
    return {
        "fleetNumber": f"FL-{suffix}",
        "model": "Linde E20",
        "nfcModuleId": f"NFC-{suffix}",
        **overrides,
    }


class OrganisationFixture:
    """An organisation whose driver, questions, checklist and truck are created on first use."""

    def __init__(self, client, **overrides):
        self.client = client
        self.manager = create_user(client, "Maria Manager")
        self.record = self.manager.post("/orgs", {**ORGANISATION, **overrides})

    @cached_property
    def driver(self):
        return self.add_driver("Dan Driver")

    @cached_property
    def question_ids(self):
        async def insert_questions(database):
            ids = {}
            for category, rules in QUESTION_RULES.items():
                texts = {"en": f"Check the {category}?"}
                request = QuestionCreate(category=category, texts=texts, **rules)
                question = await create_question(database, UUID(self.record["id"]), request)
                ids[category] = str(question.id)
            return ids

        return run_in_transaction(self.client, insert_questions)

    @cached_property
    def checklist(self):
        return self.add_published_checklist()

    @cached_property
    def truck(self):
        return self.add_truck(fleetNumber="FL-01", checklistId=self.checklist["id"])

    @property
    def checklist_path(self):
        return f"/checklists/{self.checklist['id']}"

    @property
    def snapshot_path(self):
        return f"/checklists/by-token/{self.checklist['qrToken']}"

    @property
    def truck_path(self):
        return f"/trucks/{self.truck['id']}"

    def switch_client(self, client):
        """Send requests through `client`. The truck is created now, before any socket opens."""
        assert self.truck
        self.manager.client = self.driver.client = client

    def format_midnight(self, **offset):
        """Return the start of the organisation's current day, moved by timedelta(**offset)."""
        zone = ZoneInfo(self.record["timeZone"])
        midnight = datetime.combine(datetime.now(zone), time.min, zone)
        return (midnight + timedelta(**offset)).isoformat()

    def add_driver(self, display_name="Second Driver"):
        driver = create_user(self.client, display_name)
        driver.post("/orgs/join", {"inviteCode": self.record["inviteCode"]})
        return driver

    def add_manager(self):
        manager = self.add_driver("Second Manager")
        self.update_member(manager, role="manager")
        return manager

    def update_member(self, user, **changes):
        return self.manager.patch(f"/members/{user.id}", changes)

    def get_member(self, user):
        return next(item for item in self.manager.get("/members")["items"] if item["id"] == user.id)

    def issue_reset_code(self, user):
        return self.manager.post(f"/members/{user.id}/reset-code")["code"]

    def add_question(self, **overrides):
        return self.manager.post("/questions", build_question(**overrides))

    def build_checklist(self, **overrides):
        question_ids = list(self.question_ids.values())
        return {
            "name": "Electric",
            "area": "Dock",
            "intensity": "normal",
            "questionIds": question_ids,
            **overrides,
        }

    def add_draft(self, **overrides):
        return self.manager.post("/checklists", self.build_checklist(**overrides))

    def add_published_checklist(self, **overrides):
        return self.manager.post(f"/checklists/{self.add_draft(**overrides)['id']}/publish")

    def add_truck(self, **overrides):
        return self.manager.post("/trucks", build_truck(**overrides))

    def build_photo(self, category, note=None):
        return {"id": str(uuid4()), "questionId": self.question_ids[category], "note": note}

    def build_check(self, values=None, **overrides):
        """Build a passed check. `values` replaces OK answers by category; None omits an answer."""
        finished_at = datetime.now(UTC)
        ok_values = {category: rules["okAnswer"] for category, rules in QUESTION_RULES.items()}
        answers = [
            {
                "questionId": self.question_ids[category],
                "value": value,
                "answeredAt": overrides.get("finishedAt", finished_at.isoformat()),
            }
            for category, value in (ok_values | (values or {})).items()
            if value
        ]
        return {
            "id": str(uuid4()),
            "truckId": self.truck["id"],
            "checklistId": self.checklist["id"],
            "version": 1,
            "language": "en",
            "startedAt": (finished_at - timedelta(seconds=90)).isoformat(),
            "finishedAt": finished_at.isoformat(),
            "state": "passed",
            "unlockConfirmed": False,
            "answers": answers,
            "photos": [],
            **overrides,
        }

    def upload_check(self, values=None, **overrides):
        return self.driver.post("/sessions", self.build_check(values, **overrides))

    def get_answers(self, session_id):
        """Return a stored check's answers by category."""
        answers = self.manager.get(f"/sessions/{session_id}")["answers"]
        return {answer["question"]["category"]: answer for answer in answers}

    def report_defect(self, category, **overrides):
        """Upload a check with one non-OK answer, and return the defect's id."""
        value = "no" if QUESTION_RULES[category]["okAnswer"] == "yes" else "yes"
        receipt = self.upload_check({category: value}, **{"state": "failed", **overrides})
        return self.get_answers(receipt["id"])[category]["defect"]["id"]

    def resolve_defect(self, defect_id, **overrides):
        return self.manager.post(f"/defects/{defect_id}/resolve", {"note": "Repaired", **overrides})

    def is_locked_out(self):
        return self.driver.get(f"/trucks/by-nfc/{self.truck['nfcModuleId']}")["lockedOut"]
