from gewu.catalogue.records import (
    DictionaryRecord,
    EntryRecord,
    FieldRecord,
    SenseRecord,
    SourceRecord,
)
from gewu.importers.content import (
    Content,
    DailySentenceRecord,
    DailyWordRecord,
    EntryReference,
    WordBookRecord,
)


def build_entry(headword, gloss_zh="术语"):
    return EntryRecord("networks", headword, (SenseRecord("n.", gloss_zh, "glossary"),))


def build_content(*entries):
    """Return one dictionary of `entries`, all of which are in one book and in the daily pool."""
    references = tuple(EntryReference("networks", entry.headword) for entry in entries)
    return Content(
        fields=(FieldRecord("it", "信息技术", "IT", 0),),
        sources=(SourceRecord("glossary", "术语表", "Glossary", "MIT", "Gewu", None, True),),
        dictionaries=(DictionaryRecord("networks", "it", "网络", "Networks", "简介", "About.", 0),),
        entries=entries,
        word_books=(WordBookRecord("starter", "入门", "Starter", "it", None, 0, references),),
        daily_words=tuple(DailyWordRecord("it", reference, "词源。") for reference in references),
        daily_sentences=(DailySentenceRecord("it", "It is down.", "中断了。", "意译。"),),
    )
