"""Factories of catalogue rows. Each also creates the rows that its own row refers to."""

from gewu.books.models import WordBook, WordBookItem
from gewu.catalogue.models import Dictionary, Entry, Example, Field, Sense, Source
from gewu.catalogue.search_keys import fill_missing_search_keys
from gewu.daily.models import DailyItem


def save_row(session, row):
    session.add(row)
    session.flush()
    return row


def create_field(session, field_id="it", **columns):
    return session.get(Field, field_id) or save_row(
        session, Field(id=field_id, name_zh="领域", name_en=field_id, **columns)
    )


def create_source(session, source_id="glossary"):
    source = Source(
        id=source_id,
        title_zh="来源",
        title_en=source_id,
        licence="MIT",
        attribution=f"The authors of {source_id}",
        is_model_written=source_id == "glossary",
    )
    return session.get(Source, source_id) or save_row(session, source)


def create_dictionary(session, dictionary_id="networks", *, field_id="it", **columns):
    defaults = {
        "title_zh": "词典",
        "title_en": dictionary_id,
        "description_zh": "简介",
        "description_en": "A description.",
        "is_published": True,
    }
    create_field(session, field_id)
    return save_row(session, Dictionary(id=dictionary_id, field_id=field_id, **defaults | columns))


def create_entry(
    session,
    headword="router",
    *,
    dictionary_id="networks",
    pos="n.",
    gloss_zh="路由器",
    gloss_en=None,
    source_id="glossary",
    example_en=None,
    example_zh="例句。",
    **columns,
):
    """Create an entry with one sense, which has an example if `example_en` is given."""
    if not session.get(Dictionary, dictionary_id):
        create_dictionary(session, dictionary_id)
    create_source(session, source_id)
    sense = Sense(position=1, pos=pos, gloss_zh=gloss_zh, gloss_en=gloss_en, source_id=source_id)
    if example_en:
        sense.examples = [Example(position=1, en=example_en, zh=example_zh, source_id=source_id)]
    entry = Entry(dictionary_id=dictionary_id, headword=headword, senses=[sense], **columns)
    save_row(session, entry)
    fill_missing_search_keys(session)
    return entry


def create_daily_word(session, day, entry, **columns):
    item = DailyItem(date=day, kind="word", entry_id=entry.id, note="词源。", **columns)
    return save_row(session, item)


def create_daily_sentence(session, day, **columns):
    defaults = {"source_en": "The link is down.", "target_zh": "链路中断了。", "note": "意译。"}
    field = create_field(session)
    item = DailyItem(date=day, kind="translation", field_id=field.id, **defaults | columns)
    return save_row(session, item)


def create_book(session, entries, book_id="starter", **columns):
    defaults = {"title_zh": "入门", "title_en": "Starter", "is_published": True}
    book = save_row(session, WordBook(id=book_id, **defaults | columns))
    for position, entry in enumerate(entries):
        save_row(session, WordBookItem(book_id=book_id, position=position, entry_id=entry.id))
    return book
