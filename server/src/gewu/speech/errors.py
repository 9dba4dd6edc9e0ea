from gewu.errors import NotFoundError
from gewu.localization import LocalizedText


class ClipNotFoundError(NotFoundError):
    code = "clip_not_found"
    message = LocalizedText(en="There is no audio for this text.", zh="该内容没有发音。")
