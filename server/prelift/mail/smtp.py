from email.message import EmailMessage
from email.utils import format_datetime, parseaddr
from uuid import UUID, uuid4

import aiosmtplib

from prelift.core.settings import Settings
from prelift.core.time import get_current_time

TIMEOUT_SECONDS = 60


async def send_message(
    settings: Settings, message: EmailMessage, recipient: str, message_id: UUID | None = None
) -> None:
    """Address and send `message`. A mailbox can drop a repeat that has the same `message_id`."""
    _, sender = parseaddr(settings.smtp_from)
    message["From"] = settings.smtp_from
    message["To"] = recipient
    message["Date"] = format_datetime(get_current_time())
    message["Message-ID"] = f"<{message_id or uuid4()}@{sender.rpartition('@')[2]}>"
    message["Auto-Submitted"] = "auto-generated"
    await aiosmtplib.send(
        message,
        sender=sender,
        recipients=[recipient],
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username or None,
        password=settings.smtp_password.get_secret_value() or None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=TIMEOUT_SECONDS,
    )


def get_reply_code(error: Exception) -> int | None:
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return error.recipients[0].code
    return error.code if isinstance(error, aiosmtplib.SMTPResponseException) else None


def describe_error(error: Exception) -> str:
    """Describe `error` for the log, without a reply's text, which can quote the message."""
    reply_code = get_reply_code(error)
    return f"{type(error).__name__} {reply_code}" if reply_code else repr(error)
