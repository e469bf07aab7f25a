"""The cells of the history export."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from prelift.core.database import Values
from prelift.core.enums import Language
from prelift.core.time import convert_to_local
from prelift.defects.queries import DefectRecord
from prelift.history.spreadsheet import escape_text
from prelift.localisation.translator import Translator

_DEFECT_COLUMNS = ("defects", "notes", "defect_status", "resolved_by", "resolved_at", "resolution")
_COLUMNS = (
    "truck",
    "model",
    "driver",
    "started_at",
    "finished_at",
    "time_zone",
    "checklist",
    "version",
    "result",
    "unlocked",
    "defect_count",
    *_DEFECT_COLUMNS,
    "photo_count",
    "received_at",
    "sent_by",
    "check_id",
)


@dataclass(frozen=True)
class RowBuilder:
    translator: Translator
    time_zone: ZoneInfo
    org_languages: Sequence[Language]

    def build_header(self) -> list[str]:
        return [self.translator.translate(f"export.{column}") for column in _COLUMNS]

    def build_row(self, check: Values, records: Sequence[DefectRecord]) -> list[object]:
        translate = self.translator.translate
        cells = {
            "truck": escape_text(check["fleet_number"]),
            "model": escape_text(check["model"]),
            "driver": escape_text(check["display_name"]),
            "started_at": self._format_timestamp(check["started_at"]),
            "finished_at": self._format_timestamp(check["finished_at"]),
            "time_zone": self.time_zone.key,
            "checklist": escape_text(check["checklist_name"]),
            "version": check["version"],
            "result": translate(f"result.{check['state']}"),
            "unlocked": translate("common.yes" if check["unlock_confirmed"] else "common.no"),
            "defect_count": check["defect_count"],
            "photo_count": check["photo_count"],
            "received_at": self._format_timestamp(check["received_at"]),
            "sent_by": escape_text(check["sender_name"] or ""),
            "check_id": check["id"],
        }
        if records:
            defects = [self._describe_defect(record) for record in records]
            for column in _DEFECT_COLUMNS:
                cells[column] = _join_lines([defect[column] for defect in defects])
        return [cells.get(column, "") for column in _COLUMNS]

    def _describe_defect(self, record: DefectRecord) -> dict[str, str]:
        defect = record.defect
        question = self.translator.select_text(defect.texts, self.org_languages)
        answer = self.translator.translate(f"answer.{record.answer.value}")
        return {
            "defects": f"{question} {answer}",
            "notes": " / ".join(record.notes),
            "defect_status": self.translator.translate(f"defect_status.{record.status_key}"),
            "resolved_by": record.resolver.display_name if record.resolver else "",
            "resolved_at": self._format_timestamp(defect.resolved_at) if defect.resolved_at else "",
            "resolution": defect.resolved_note or "",
        }

    def _format_timestamp(self, timestamp: datetime) -> str:
        # Excel reads this form as a date in every locale.
        return convert_to_local(timestamp, self.time_zone).isoformat(" ")


def _join_lines(values: Sequence[str]) -> str:
    """Put one value per defect into a cell. Several are numbered, so that the columns match up."""
    lines = [" ".join(value.split()) for value in values]
    if len(lines) > 1:
        lines = [f"{number}) {line}" for number, line in enumerate(lines, 1) if line]
    return escape_text("\n".join(lines))
