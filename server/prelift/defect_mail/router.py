from fastapi import APIRouter

from prelift.auth.dependencies import CurrentManager
from prelift.core.database import Database
from prelift.core.settings import AppSettings
from prelift.defect_mail import recipients
from prelift.defect_mail.schemas import DefectMailSettings, DefectMailUpdate

router = APIRouter(prefix="/me/defect-mail", tags=["account"])


@router.get("")
async def get_defect_mail_settings(
    manager: CurrentManager, database: Database, settings: AppSettings
) -> DefectMailSettings:
    preference = await recipients.get_preference(database, manager.user_id)
    return DefectMailSettings(preference=preference, mail_configured=settings.is_mail_configured)


@router.put("")
async def update_defect_mail_settings(
    body: DefectMailUpdate, manager: CurrentManager, database: Database, settings: AppSettings
) -> DefectMailSettings:
    await recipients.set_preference(database, manager.user_id, body.preference)
    await database.commit()
    return DefectMailSettings(
        preference=body.preference, mail_configured=settings.is_mail_configured
    )
