import logging

from aiosmtplib import SMTPException
from sqlmodel import select

from prelift.core.database import SessionFactory
from prelift.core.settings import Settings
from prelift.localisation.translator import get_translator
from prelift.mail.messages import build_message
from prelift.mail.smtp import describe_error, send_message
from prelift.models import CredentialRow, UserRow
from prelift.password_reset.service import create_reset_code

logger = logging.getLogger(__name__)


async def send_reset_code(session_factory: SessionFactory, settings: Settings, email: str) -> None:
    """Mail a new code if `email` is registered. It is not queued, which would store the code."""
    async with session_factory.begin() as database:
        statement = select(CredentialRow, UserRow).join(UserRow).where(CredentialRow.email == email)
        account = (await database.exec(statement)).first()
        if account is None:
            return
        credential, user = account
        reset_code = create_reset_code(database, credential, settings.jwt_secret)

    translator = get_translator(user.language)
    subject = translator.translate("reset_mail.subject")
    message = build_message("reset_code", translator, subject, {"reset_code": reset_code})
    try:
        await send_message(settings, message, email)
    except (SMTPException, OSError) as error:
        logger.warning("Reset mail to user %s failed: %s", user.id, describe_error(error))
