from gewu.errors import InvalidInputError
from gewu.localization import LocalizedText


class InvalidDateRangeError(InvalidInputError):
    code = "invalid_date_range"
    message = LocalizedText(
        en="The dates must be in order and cover at most {max_days} days.",
        zh="开始日期不能晚于结束日期，且范围不能超过 {max_days} 天。",
    )
