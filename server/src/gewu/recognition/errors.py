from gewu.errors import ContentTooLargeError, InvalidInputError
from gewu.localization import LocalizedText


class UnreadableImageError(InvalidInputError):
    code = "unreadable_image"
    message = LocalizedText(
        en="This photo could not be read. Please use a JPEG, PNG or WebP image.",
        zh="无法读取这张图片，请使用 JPEG、PNG 或 WebP 格式。",
    )


class ImageTooLargeError(ContentTooLargeError):
    code = "image_too_large"
    message = LocalizedText(
        en="A photo can be at most {max_pixels:,} pixels wide and high.",
        zh="图片的宽和高都不能超过 {max_pixels} 像素。",
    )


class UnreadableAudioError(InvalidInputError):
    code = "unreadable_audio"
    message = LocalizedText(
        en="This recording could not be read. Please use M4A or WebM audio.",
        zh="无法读取这段录音，请使用 M4A 或 WebM 格式。",
    )


class AudioTooLongError(ContentTooLargeError):
    code = "audio_too_long"
    message = LocalizedText(
        en="A recording can be at most {max_seconds} seconds long.",
        zh="录音不能超过 {max_seconds} 秒。",
    )
