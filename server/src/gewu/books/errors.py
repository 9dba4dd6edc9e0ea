from gewu.errors import NotFoundError
from gewu.localization import LocalizedText


class BookNotFoundError(NotFoundError):
    code = "book_not_found"
    message = LocalizedText(en="This word book is no longer available.", zh="该词书已下架。")
