from collections.abc import Sequence
from email.message import EmailMessage
from pathlib import Path
from zoneinfo import ZoneInfo

from prelift.defect_mail.attachments import PhotoAttachment, read_attachments
from prelift.defect_mail.queries import DefectMail
from prelift.localisation.translator import Translator, get_translator
from prelift.mail.messages import build_message


def render_defect_mail(
    mail: DefectMail, photo_directory: Path, max_attachment_bytes: int
) -> EmailMessage:
    """Build the message. This blocks while it reads and encodes the photos."""
    translator = get_translator(mail.recipient.language)
    # The records list lock-outs first, so the size limit leaves their photos out last.
    question_ids = [record.defect.question_id for record in mail.records]
    photos = sorted(mail.queued_photos, key=lambda photo: question_ids.index(photo.question_id))
    attachments = read_attachments(photos, photo_directory, translator, max_attachment_bytes)

    is_locked_out = any(record.status_key == "lockout" for record in mail.records)
    subject, introduction = _build_heading(mail, translator, is_locked_out)
    values = {
        "introduction": introduction,
        "is_locked_out": is_locked_out,
        "organisation_name": mail.organisation.name,
        "properties": _list_properties(mail, translator),
        "defects": _describe_defects(mail, translator, attachments),
        "photo_notices": _list_photo_notices(mail, translator, len(attachments)),
    }
    message = build_message("defects", translator, subject, values)
    _attach_photos(message, attachments)
    return message


def _build_heading(
    mail: DefectMail, translator: Translator, is_locked_out: bool
) -> tuple[str, str]:
    """Return the subject and the introduction."""
    if mail.is_follow_up:
        kind, count = "follow_up", len(mail.queued_photos)
    elif is_locked_out:
        kind, count = "lockout", None
    else:
        kind, count = "defects", len(mail.records)
    fleet_number = mail.records[0].truck.fleet_number
    return (
        translator.translate(f"defect_mail.{kind}_subject", count, truck=fleet_number),
        translator.translate(f"defect_mail.{kind}_introduction"),
    )


def _list_properties(mail: DefectMail, translator: Translator) -> list[tuple[str, str]]:
    truck, driver = mail.records[0].truck, mail.records[0].driver
    reported_at = max(record.defect.reported_at for record in mail.records)
    properties = {
        "truck": " · ".join(filter(None, (truck.fleet_number, truck.model))),
        "driver": driver.display_name,
        "time": translator.format_timestamp(reported_at, ZoneInfo(mail.organisation.time_zone)),
    }
    return [
        (translator.translate(f"defect_mail.{key}"), value) for key, value in properties.items()
    ]


def _describe_defects(
    mail: DefectMail, translator: Translator, attachments: Sequence[PhotoAttachment]
) -> list[dict[str, object]]:
    return [
        {
            "status": record.status_key,
            "question": translator.select_text(record.defect.texts, mail.organisation.languages),
            "answer": translator.translate(f"answer.{record.answer.value}"),
            "notes": record.notes,
            "attachments": [
                attachment
                for attachment in attachments
                if attachment.question_id == record.defect.question_id
            ],
        }
        for record in mail.records
    ]


def _list_photo_notices(mail: DefectMail, translator: Translator, attached_count: int) -> list[str]:
    counts = {
        "defect_mail.photos_attached": attached_count,
        "defect_mail.photos_omitted": len(mail.queued_photos) - attached_count,
        "defect_mail.photos_missing": mail.missing_photo_count,
    }
    return [translator.translate(key, count) for key, count in counts.items() if count]


def _attach_photos(message: EmailMessage, attachments: Sequence[PhotoAttachment]) -> None:
    _, html_part = message.iter_parts()
    for attachment in attachments:
        html_part.add_related(
            attachment.thumbnail, "image", "jpeg", cid=f"<{attachment.content_id}>"
        )
        message.add_attachment(attachment.content, "image", "jpeg", filename=attachment.file_name)
