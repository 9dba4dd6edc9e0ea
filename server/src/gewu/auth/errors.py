from gewu.errors import (
    InvalidInputError,
    RateLimitedError,
    ServiceUnavailableError,
    UnauthorizedError,
)
from gewu.localization import LocalizedText


class InvalidTokenError(UnauthorizedError):
    code = "invalid_token"


class AccountDeletedError(InvalidTokenError):
    code = "account_deleted"
    message = LocalizedText(en="This account has been deleted.", zh="该账号已注销。")


class InvalidCodeError(UnauthorizedError):
    code = "invalid_code"
    message = LocalizedText(
        en="That code is wrong or has expired. Check it, or ask for a new one.",
        zh="验证码错误或已失效，请核对或重新获取。",
    )


class ResendTooSoonError(RateLimitedError):
    code = "resend_too_soon"
    message = LocalizedText(
        en="A code was just sent. You can ask for another in {retry_after_seconds} s.",
        zh="验证码刚刚已发送，请在 {retry_after_seconds} 秒后重新获取。",
    )


class TooManyFailuresError(RateLimitedError):
    code = "too_many_failures"
    message = LocalizedText(
        en="Too many wrong codes for this address. Please try again tomorrow.",
        zh="该邮箱的验证码错误次数过多，请明天再试。",
    )


class AddressRefusedError(InvalidInputError):
    code = "address_refused"
    message = LocalizedText(
        en="We can’t send mail to this address. Please check it.",
        zh="无法向该邮箱发送邮件，请检查地址。",
    )


class MailUnavailableError(ServiceUnavailableError):
    code = "mail_unavailable"
    message = LocalizedText(
        en="We can’t send e-mail just now. Please try again in a moment.",
        zh="暂时无法发送邮件，请稍后再试。",
    )
