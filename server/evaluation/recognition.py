"""Evaluates /ocr, /asr and /handwriting.

The engines were tuned on the samples at even indexes, so the others are also reported alone.
"""

import re
import textwrap
from collections import Counter
from collections.abc import Sequence
from itertools import chain
from pathlib import Path

from pydantic import BaseModel, TypeAdapter

from evaluation.client import TimedClient
from evaluation.measurements import Measurement, measure_p95_latency, measure_rate
from evaluation.media import encode_image, render_page, transcode_audio
from gewu.recognition.schemas import RecognizedHandwriting, RecognizedImage, RecognizedSpeech

DENSE_PAGE_COUNT = 3
LINES_PER_COLUMN = 50
CHARACTERS_PER_LINE = 50
MIN_RATES_BY_HANDWRITING_SET = {
    "tomoe-hanzi": 0.99,
    "makemeahanzi-medians": 0.99,
    "unipen-words": 0.93,
}


class ImageLabel(BaseModel):
    file: str
    text: str


class HandwritingSample(BaseModel):
    label: str
    strokes: list[list[tuple[float, float]]]


def evaluate_ocr(client: TimedClient, directory: Path) -> list[Measurement]:
    image_directory = directory / "ocr-rendered"
    labels_json = (image_directory / "labels.json").read_bytes()
    labels = TypeAdapter(list[ImageLabel]).validate_json(labels_json)
    photos = [((image_directory / label.file).read_bytes(), label.text) for label in labels]
    photo_outcomes, photo_seconds = _recognize_images(client, photos)
    page_outcomes, page_seconds = _recognize_images(client, _render_dense_pages(directory))
    return [
        measure_rate("word recall", list(chain(*photo_outcomes)), 0.997),
        measure_rate("word recall, held-out half", list(chain(*photo_outcomes[1::2]))),
        measure_p95_latency("p95 latency", photo_seconds, 2),
        measure_rate("word recall, dense page", list(chain(*page_outcomes))),
        measure_p95_latency("p95 latency, dense page", page_seconds, 10),
    ]


def evaluate_asr(client: TimedClient, directory: Path) -> list[Measurement]:
    top_1, top_5, seconds = [], [], []
    for path in sorted((directory / "gcompris-words").glob("*/*.ogg")):
        files = {"audio": transcode_audio(path.read_bytes())}
        response = client.send_request("POST", "/asr", RecognizedSpeech, files=files)
        transcripts = [response.body.transcript, *response.body.alternatives]
        top_1.append(_contains_label(transcripts[:1], path.stem))
        top_5.append(_contains_label(transcripts[:5], path.stem))
        seconds.append(response.seconds)
    return [
        measure_rate("top-1", top_1),
        measure_rate("top-5", top_5, 0.8),
        measure_rate("top-5, held-out half", top_5[1::2]),
        measure_p95_latency("p95 latency, one word", seconds, 1.5),
    ]


def evaluate_handwriting(client: TimedClient, directory: Path) -> list[Measurement]:
    measurements, seconds = [], []
    for set_name, min_rate in MIN_RATES_BY_HANDWRITING_SET.items():
        top_5 = []
        for line in (directory / set_name / "samples.jsonl").read_bytes().splitlines():
            sample = HandwritingSample.model_validate_json(line)
            strokes = [[{"x": x, "y": y} for x, y in stroke] for stroke in sample.strokes]
            response = client.send_request(
                "POST", "/handwriting", RecognizedHandwriting, json={"strokes": strokes}
            )
            top_5.append(_contains_label(response.body.candidates, sample.label))
            seconds.append(response.seconds)
        measurements += [
            measure_rate(f"top-5, {set_name}", top_5, min_rate),
            measure_rate(f"top-5, {set_name}, held-out half", top_5[1::2]),
        ]
    return [*measurements, measure_p95_latency("p95 latency", seconds, 0.3)]


def _contains_label(candidates: Sequence[str], label: str) -> bool:
    return label.lower() in map(str.lower, candidates)


def _recognize_images(
    client: TimedClient, images_and_texts: Sequence[tuple[bytes, str]]
) -> tuple[list[list[bool]], list[float]]:
    """Return, for each image, whether each expected word was found, and the latency."""
    outcomes, seconds = [], []
    for image, text in images_and_texts:
        response = client.send_request("POST", "/ocr", RecognizedImage, files={"image": image})
        expected, actual = _count_words(text), _count_words(response.body.text)
        found_count, missed_count = (expected & actual).total(), (expected - actual).total()
        outcomes.append([True] * found_count + [False] * missed_count)
        seconds.append(response.seconds)
    return outcomes, seconds


def _count_words(text: str) -> Counter[str]:
    return Counter(re.findall("[a-z]+", text.lower()))


def _render_dense_pages(directory: Path) -> list[tuple[bytes, str]]:
    """Return two-column pages of about 750 words each, with their texts."""
    sentences = (directory / "flores" / "devtest.en").read_text(encoding="utf-8").splitlines()
    lines = textwrap.wrap(" ".join(filter(str.isascii, sentences)), CHARACTERS_PER_LINE)
    columns = [
        "\n".join(lines[index * LINES_PER_COLUMN : (index + 1) * LINES_PER_COLUMN])
        for index in range(2 * DENSE_PAGE_COUNT)
    ]
    pages = []
    for left, right in zip(columns[::2], columns[1::2], strict=True):
        page = render_page((1200, 1600), {(60, 80): left, (620, 80): right}, font_size=20)
        pages.append((encode_image(page), f"{left}\n{right}"))
    return pages
