"""Word books, as books.toml defines them."""

from collections.abc import Collection, Sequence
from pathlib import Path

from gewu.catalogue.records import DictionaryRecord, EntryRecord, ExamTag
from gewu.importers.content import ContentError, EntryReference, WordBookRecord
from gewu.importers.files import TomlModel
from gewu.importers.references import interleave_lists

# A book takes this many rows from each of its dictionaries in turn, so that basics come first.
_LESSON_SIZE = 25


class BookDefinition(TomlModel):
    id: str
    title_zh: str
    title_en: str
    field: str
    subject: str | None = None
    dictionaries: tuple[str, ...] = ()
    exam_tag: ExamTag | None = None
    word_count: int | None = None

    def list_dictionary_ids(self, dictionaries: Sequence[DictionaryRecord]) -> list[str]:
        """Return the dictionaries whose full glossary rows the book takes."""
        return [
            dictionary.id
            for dictionary in dictionaries
            if dictionary.id in self.dictionaries
            or (self.subject is not None and dictionary.subject_id == self.subject)
        ]

    def build_record(self, items: Sequence[EntryReference], sort_index: int) -> WordBookRecord:
        return WordBookRecord(
            id=self.id,
            title_zh=self.title_zh,
            title_en=self.title_en,
            field_id=self.field,
            subject_id=self.subject,
            sort_index=sort_index,
            items=tuple(items[: self.word_count]),
        )


class _BookFile(TomlModel):
    books: list[BookDefinition]


def read_book_definitions(
    content_directory: Path, dictionaries: Sequence[DictionaryRecord]
) -> list[BookDefinition]:
    path = content_directory / "books.toml"
    books = _BookFile.read_file(path).books
    for book in books:
        if book.field not in {dictionary.field_id for dictionary in dictionaries}:
            raise ContentError(f"{path}: book {book.id!r} has the unknown field {book.field!r}")
        dictionary_ids = set(book.list_dictionary_ids(dictionaries))
        if not (book.exam_tag or dictionary_ids) or not dictionary_ids >= set(book.dictionaries):
            raise ContentError(f"{path}: book {book.id!r} has an unknown subject or dictionary")
    return books


def select_glossary_items(
    book: BookDefinition,
    courses: Sequence[Sequence[EntryReference]],
    transcribed_headwords: Collection[str],
) -> list[EntryReference]:
    """Combine `courses`, the full rows of each of the book's dictionaries in teaching order."""
    lessons = interleave_lists(
        [course[start : start + _LESSON_SIZE] for start in range(0, len(course), _LESSON_SIZE)]
        for course in courses
    )
    items: dict[str, EntryReference] = {}
    for lesson in lessons:
        for item in lesson:
            is_in_scope = not book.dictionaries or item.dictionary_id in book.dictionaries
            if is_in_scope and item.headword in transcribed_headwords:
                items.setdefault(item.headword, item)
    return list(items.values())


def select_exam_items(
    exam_tag: ExamTag, general_entries: Sequence[EntryRecord], school_words: Collection[str]
) -> list[EntryReference]:
    """Order a syllabus by frequency, with the words that learners know from school last."""
    # Reversed, so that the first dictionary wins a headword that several have.
    syllabus = {
        entry.headword: entry for entry in reversed(general_entries) if exam_tag in entry.exam_tags
    }
    entries = sorted(
        syllabus.values(),
        key=lambda entry: (entry.headword in school_words, -entry.frequency, entry.headword),
    )
    return [EntryReference(entry.dictionary_id, entry.headword) for entry in entries]
