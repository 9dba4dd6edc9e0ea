from time import time

from PIL import Image
from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from gewu.catalogue.models import Dictionary, Entry
from gewu.inference.engines import register_engine
from gewu.recognition.jobs import OCR, OcrRequest
from gewu.recognition.line_model import MODEL_NAME, load_line_model
from gewu.recognition.ocr.detection import detect_lines, load_detector
from gewu.recognition.ocr.geometry import Quad, orient_quad
from gewu.recognition.ocr.images import decode_image
from gewu.recognition.ocr.layout import (
    LineBox,
    build_line_box,
    group_paragraphs,
    sort_in_reading_order,
)
from gewu.recognition.ocr.lines import TextLine, find_text_angle, read_line
from gewu.recognition.ocr.words import locate_words
from gewu.recognition.schemas import RecognizedImage
from gewu.settings import Settings
from gewu.text.repair import join_lines, join_split_words, list_split_words

# Lines below it are usually parts of a picture.
MIN_LINE_CONFIDENCE = 0.5


class OcrEngine:
    name = MODEL_NAME

    def __init__(self, session: Session, settings: Settings) -> None:
        self._detector = load_detector()
        self._model = load_line_model()

    def run(self, session: Session, request: OcrRequest) -> RecognizedImage:
        image = decode_image(request.image)
        lines: dict[LineBox, TextLine] = {}
        is_partial = False
        for box, quad in self._find_lines_in_reading_order(image):
            if time() > request.deadline:
                is_partial = True
                break
            line = read_line(self._model, image, quad)
            if line.text.strip() and line.confidence >= MIN_LINE_CONFIDENCE:
                lines[box] = line

        paragraphs = group_paragraphs(list(lines), [line.text for line in lines.values()])
        text = _repair_text(session, "\n\n".join(map("\n".join, paragraphs)))
        return RecognizedImage(
            text=text,
            width=image.width,
            height=image.height,
            words=locate_words(lines.values(), text, image.size),
            is_partial=is_partial,
        )

    def _find_lines_in_reading_order(self, image: Image.Image) -> list[tuple[LineBox, Quad]]:
        quads = detect_lines(self._detector, image)
        if not quads:
            return []
        text_angle = find_text_angle(self._model, image, quads)
        oriented_quads = [orient_quad(quad, text_angle) for quad in quads]
        quads_by_box = {build_line_box(quad, text_angle): quad for quad in oriented_quads}
        return [(box, quads_by_box[box]) for box in sort_in_reading_order(list(quads_by_box))]


def _repair_text(session: Session, text: str) -> str:
    joined_text = join_lines(text)
    known_words = {word for word in list_split_words(joined_text) if _is_known_word(session, word)}
    return join_split_words(joined_text, known_words)


def _is_known_word(session: Session, word: str) -> bool:
    # Search keys have no hyphens or spaces, so "realtime" would also match "real-time".
    # With EXISTS, the prepared statement's generic plan scans the table for an unknown word.
    match_count = select(func.count()).where(
        or_(Entry.search_key == word, Entry.variant_keys.contains([word])),
        ~Entry.headword.regexp_match("[- ]"),
        Entry.dictionary_id == Dictionary.id,
        Dictionary.is_published,
    )
    return bool(session.scalar(match_count))


register_engine(OCR, OcrEngine)
