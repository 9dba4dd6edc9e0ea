"""The errors that a client can receive. Each domain subclasses them in its own errors.py."""

from gewu.localization import LocalizedText


class ApiError(Exception):
    """An error with a stable `code` and a `message` that the app shows as is.

    Keyword arguments fill the message's placeholders.
    """

    status_code = 500
    code = "internal_error"
    message = LocalizedText(
        en="Something went wrong on our side. Please try again.", zh="服务器出错了，请重试。"
    )

    def __init__(self, **parameters: object) -> None:
        super().__init__(self.code)
        self.message = self.message.format(**parameters)
        self.headers: dict[str, str] = {}


class BadRequestError(ApiError):
    status_code = 400
    code = "bad_request"
    message = LocalizedText(en="The request could not be read.", zh="无法读取该请求。")


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    message = LocalizedText(en="Please sign in again.", zh="请重新登录。")

    def __init__(self, **parameters: object) -> None:
        super().__init__(**parameters)
        self.headers["WWW-Authenticate"] = "Bearer"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = LocalizedText(en="We could not find that.", zh="未找到所需内容。")


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"
    message = LocalizedText(en="This action is not supported.", zh="不支持此操作。")


class ContentTooLargeError(ApiError):
    status_code = 413
    code = "content_too_large"
    message = LocalizedText(
        en="This is too large to send. The limit is {max_size}.",
        zh="内容过大，无法发送，上限为 {max_size}。",
    )


class RangeNotSatisfiableError(ApiError):
    status_code = 416
    code = "range_not_satisfiable"
    message = LocalizedText(
        en="The requested part is past the end of the file.", zh="请求的范围超出了文件末尾。"
    )


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"
    message = LocalizedText(en="The input is not valid.", zh="输入内容无效。")


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    message = LocalizedText(
        en="Too many requests. Please try again later.", zh="操作过于频繁，请稍后再试。"
    )

    def __init__(self, *, retry_after_seconds: int) -> None:
        super().__init__(retry_after_seconds=retry_after_seconds)
        self.headers["Retry-After"] = str(retry_after_seconds)


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    message = LocalizedText(
        en="This service is unavailable just now. Please try again later.",
        zh="该服务暂时不可用，请稍后再试。",
    )


class DatabaseUnavailableError(ServiceUnavailableError):
    code = "database_unavailable"
    message = LocalizedText(
        en="The server cannot reach its database just now. Please try again later.",
        zh="服务器暂时无法连接数据库，请稍后再试。",
    )
