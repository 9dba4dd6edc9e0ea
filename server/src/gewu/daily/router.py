from datetime import date
from typing import Annotated

from fastapi import APIRouter, Query

from gewu.api.dependencies import DatabaseSession
from gewu.daily import service
from gewu.daily.schemas import DailyItem

router = APIRouter(tags=["daily"])


@router.get("/daily")
def list_daily_items(
    session: DatabaseSession,
    first_day: Annotated[date, Query(alias="from")],
    last_day: Annotated[date, Query(alias="to")],
) -> list[DailyItem]:
    """List the daily items between two dates, both inclusive, oldest first."""
    return service.list_daily_items(session, first_day, last_day)
