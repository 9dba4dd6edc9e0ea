import time

from fastapi import APIRouter, Depends, UploadFile
from fastapi.concurrency import run_in_threadpool

from gewu.api.dependencies import Inference
from gewu.api.rate_limits import RateLimit
from gewu.inference.jobs import JOB_TIMEOUT_SECONDS
from gewu.recognition.asr.audio import MAX_AUDIO_BYTES, decode_audio
from gewu.recognition.jobs import ASR, HANDWRITING, OCR, AsrRequest, OcrRequest
from gewu.recognition.ocr.images import MAX_IMAGE_BYTES, decode_image
from gewu.recognition.schemas import (
    Handwriting,
    RecognizedHandwriting,
    RecognizedImage,
    RecognizedSpeech,
)

MAX_HANDWRITING_BYTES = 512 * 1024
# Leaves time to finish the current line and to reply before the job times out.
OCR_TIMEOUT_SECONDS = JOB_TIMEOUT_SECONDS - 2

router = APIRouter(tags=["recognition"])


@router.post(
    "/ocr", max_body_size=MAX_IMAGE_BYTES, dependencies=[Depends(RateLimit("ocr", "120/minute"))]
)
async def recognize_image(image: UploadFile, inference: Inference) -> RecognizedImage:
    """Read the text of a JPEG, PNG or WebP image of at most 1,600 pixels a side and 8 MiB."""
    deadline = time.time() + OCR_TIMEOUT_SECONDS
    content = await image.read()
    # Rejects a bad image without a wait in the queue. The worker receives the compressed file.
    await run_in_threadpool(decode_image, content)
    return await inference.run_job(OCR, OcrRequest(image=content, deadline=deadline))


@router.post(
    "/asr", max_body_size=MAX_AUDIO_BYTES, dependencies=[Depends(RateLimit("asr", "300/minute"))]
)
async def recognize_speech(audio: UploadFile, inference: Inference) -> RecognizedSpeech:
    """Transcribe English speech in an M4A or WebM recording of at most 15 seconds and 1 MiB."""
    samples = await run_in_threadpool(decode_audio, await audio.read())
    return await inference.run_job(ASR, AsrRequest(samples=samples))


@router.post(
    "/handwriting",
    max_body_size=MAX_HANDWRITING_BYTES,
    dependencies=[Depends(RateLimit("handwriting", "1200/minute"))],
)
async def recognize_handwriting(
    handwriting: Handwriting, inference: Inference
) -> RecognizedHandwriting:
    """Read one line of handwritten English or Chinese."""
    return await inference.run_job(HANDWRITING, handwriting)
