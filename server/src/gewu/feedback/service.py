from pathlib import Path
from uuid import UUID, uuid4

from PIL.Image import Image
from sqlalchemy.orm import Session

from gewu.feedback.models import Feedback
from gewu.feedback.schemas import FeedbackForm
from gewu.recognition.ocr.images import decode_image

SCREENSHOT_DIRECTORY = "feedback"
JPEG_QUALITY = 85


def save_feedback(
    session: Session, form: FeedbackForm, user_id: UUID | None, data_directory: Path
) -> None:
    screenshot = decode_image(form.screenshot.file.read()) if form.screenshot else None
    feedback = Feedback(
        user_id=user_id, category=form.category, text=form.text, headword=form.headword
    )
    session.add(feedback)
    # The row comes first, so that retries while PostgreSQL is down leave no orphaned files.
    session.flush()
    if screenshot:
        feedback.screenshot_path = _save_screenshot(screenshot, data_directory)


def _save_screenshot(image: Image, data_directory: Path) -> str:
    """Write the pixels without their metadata, and return the path within `data_directory`."""
    relative_path = f"{SCREENSHOT_DIRECTORY}/{uuid4()}.jpg"
    (data_directory / SCREENSHOT_DIRECTORY).mkdir(parents=True, exist_ok=True)
    image.save(data_directory / relative_path, quality=JPEG_QUALITY)
    return relative_path
