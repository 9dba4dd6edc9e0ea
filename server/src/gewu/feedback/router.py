from typing import Annotated

from fastapi import APIRouter, Depends, Form, status

from gewu.api.dependencies import AppSettings, DatabaseSession
from gewu.api.rate_limits import RateLimit
from gewu.auth.dependencies import OptionalIdentity
from gewu.feedback import service
from gewu.feedback.schemas import FeedbackForm

MAX_FEEDBACK_BYTES = 5 * 1024 * 1024

router = APIRouter(tags=["feedback"])


@router.post(
    "/feedback",
    status_code=status.HTTP_204_NO_CONTENT,
    max_body_size=MAX_FEEDBACK_BYTES,
    dependencies=[Depends(RateLimit("feedback", "60/hour"))],
)
def send_feedback(
    form: Annotated[FeedbackForm, Form(media_type="multipart/form-data")],
    session: DatabaseSession,
    identity: OptionalIdentity,
    settings: AppSettings,
) -> None:
    """Store feedback, signed in or not. A screenshot has at most 1,600 pixels a side."""
    user_id = identity.user_id if identity else None
    service.save_feedback(session, form, user_id, settings.data_directory)
