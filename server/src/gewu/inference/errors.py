from gewu.errors import ApiError, ServiceUnavailableError
from gewu.localization import LocalizedText


class InferenceUnavailableError(ServiceUnavailableError):
    code = "inference_unavailable"


class InferenceTimeoutError(ApiError):
    status_code = 504
    code = "inference_timeout"
    message = LocalizedText(en="This took too long. Please try again.", zh="处理超时，请重试。")
