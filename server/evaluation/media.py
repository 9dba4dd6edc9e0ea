"""Makes uploads like the app's."""

from collections.abc import Mapping
from io import BytesIO

import av
from PIL import Image, ImageDraw


def render_page(
    size: tuple[int, int], texts_by_position: Mapping[tuple[int, int], str], font_size: int = 24
) -> Image.Image:
    page = Image.new("RGB", size, "white")
    for position, text in texts_by_position.items():
        ImageDraw.Draw(page).text(position, text, fill="black", font_size=font_size, spacing=8)
    return page


def encode_image(image: Image.Image, image_format: str = "JPEG", **options: object) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def transcode_audio(content: bytes, container_format: str = "ipod", codec: str = "aac") -> bytes:
    """Return the recording in another format. "ipod" is FFmpeg's name for M4A."""
    output = BytesIO()
    with av.open(BytesIO(content), "r") as source, av.open(output, "w", container_format) as target:
        stream = target.add_stream(codec, rate=48_000, layout="mono")
        assert isinstance(stream, av.AudioStream)
        samples = av.AudioFifo()
        for frame in source.decode(audio=0):
            frame.pts = None  # Some Ogg files have timestamps that run backwards.
            samples.write(frame)
        target.mux(stream.encode(samples.read()))
        target.mux(stream.encode(None))
    return output.getvalue()
