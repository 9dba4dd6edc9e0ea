from fastapi import APIRouter

from gewu.api.dependencies import DatabaseSession, RequestLanguage
from gewu.books import service
from gewu.books.schemas import WordBook, WordBookDetail
from gewu.catalogue.schemas import Slug

router = APIRouter(tags=["books"])


@router.get("/books")
def list_books(session: DatabaseSession, language: RequestLanguage) -> list[WordBook]:
    """List the published word books in display order."""
    return service.list_books(session, language)


@router.get("/books/{book_id}")
def get_book(session: DatabaseSession, language: RequestLanguage, book_id: Slug) -> WordBookDetail:
    """Return a word book with its words in teaching order."""
    return service.get_book(session, language, book_id)
