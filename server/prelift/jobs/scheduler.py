from apscheduler.schedulers.asyncio import AsyncIOScheduler

from prelift.core.database import SessionFactory
from prelift.core.settings import Settings
from prelift.defect_mail.delivery import send_due_mail
from prelift.jobs.cleanup import delete_expired_rows

MAIL_INTERVAL_SECONDS = 5


def create_scheduler(session_factory: SessionFactory, settings: Settings) -> AsyncIOScheduler:
    """Every process runs every job. The jobs coordinate through PostgreSQL."""
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    scheduler.add_job(delete_expired_rows, "cron", [session_factory], minute=0, jitter=600)
    if settings.is_mail_configured:
        scheduler.add_job(
            send_due_mail, "interval", [session_factory, settings], seconds=MAIL_INTERVAL_SECONDS
        )
    return scheduler
