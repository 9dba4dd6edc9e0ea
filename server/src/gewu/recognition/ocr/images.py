"""Decodes an uploaded photo within its limits."""

from io import BytesIO

from PIL import Image, ImageOps

from gewu.recognition.errors import ImageTooLargeError, UnreadableImageError

MAX_IMAGE_BYTES = 8 * 1024 * 1024
MAX_SIDE_PIXELS = 1600
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")


def decode_image(content: bytes) -> Image.Image:
    """Return the upright RGB image, with white behind transparent pixels."""
    try:
        with Image.open(BytesIO(content), formats=IMAGE_FORMATS) as image:
            # Only the header has been read so far.
            if max(image.size) > MAX_SIDE_PIXELS:
                raise Image.DecompressionBombError
            upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(max_pixels=MAX_SIDE_PIXELS) from error
    except Exception as error:  # Pillow has no common type for corrupt pixels and metadata.
        raise UnreadableImageError from error
    background = Image.new("RGBA", upright_image.size, "white")
    return Image.alpha_composite(background, upright_image).convert("RGB")
