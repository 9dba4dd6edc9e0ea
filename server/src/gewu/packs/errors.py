from gewu.errors import NotFoundError
from gewu.localization import LocalizedText


class PackNotFoundError(NotFoundError):
    code = "pack_not_found"
    message = LocalizedText(
        en="This pack is no longer available. Refresh the list and try again.",
        zh="该离线包已不可用，请刷新列表后重试。",
    )
