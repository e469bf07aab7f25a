import re
from email import message_from_bytes, policy
from threading import Event

from aiosmtpd.controller import Controller
from anyio import to_thread

from prelift.defect_mail.delivery import send_due_mail
from tests.support.database import execute_sql
from tests.support.servers import create_listener


class SmtpServer:
    """A real SMTP server on loopback. It withholds its reply while `may_reply` is unset."""

    def __init__(self):
        with create_listener() as listener:
            self.host, self.port = listener.getsockname()
        self.settings = {
            "smtp_host": self.host,
            "smtp_port": self.port,
            "smtp_security": "none",
            "smtp_username": "",
            "smtp_from": "Prelift <prelift@example.com>",
        }
        self.messages = []
        self.rejected_recipients = set()
        self.may_reply = Event()
        self.may_reply.set()
        self._controller = None

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_):
        self.stop()

    def start(self, **options):
        self._controller = Controller(self, self.host, self.port, ready_timeout=30, **options)
        self._controller.start()

    def stop(self):
        self.may_reply.set()
        if self._controller:
            self._controller.stop()
            self._controller = None

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.rejected_recipients.intersection(envelope.rcpt_tos):
            return "550 No such mailbox"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        await to_thread.run_sync(self.may_reply.wait)
        return "250 OK"


def get_body(message, subtype="plain"):
    return message.get_body([subtype]).get_content()


def find_reset_code(message):
    return re.search(r"\b[A-Z\d]{8}\b", get_body(message))[0]


def list_attachments(message):
    return [part.get_content() for part in message.walk() if part.is_attachment()]


def advance_outbox_time(database_url, seconds):
    execute_sql(
        database_url,
        "UPDATE defect_mail_outbox SET created_at = created_at - make_interval(secs => $1),"
        " due_at = due_at - make_interval(secs => $1)",
        seconds,
    )


def run_mail_job(client, after_seconds=60):
    state = client.app.state
    advance_outbox_time(state.settings.database_url, after_seconds)
    client.portal.call(send_due_mail, state.session_factory, state.settings)
