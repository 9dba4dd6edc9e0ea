from datetime import UTC, datetime

from celery import shared_task

from gewu.daily import scheduling
from gewu.database import open_session
from gewu.settings import Settings


@shared_task(name="gewu.daily.fill_daily_items")
def fill_daily_items() -> None:
    with open_session(Settings()) as session:
        scheduling.fill_daily_items(session, datetime.now(UTC).date())
