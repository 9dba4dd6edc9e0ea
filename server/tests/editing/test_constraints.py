import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from tests.factories import create_book, create_daily_sentence, create_entry

ADD_ROW = "INSERT INTO spreadsheet_rows VALUES "


@pytest.mark.parametrize(
    ("statement", "expected_error"),
    [
        (ADD_ROW + "('unknown', 'hub', 'n.', '集线器')", "entries_dictionary_id_fkey"),
        (ADD_ROW + "('networks', ' ', 'n.', '集线器')", "headword_has_1_to_200_characters"),
        (ADD_ROW + "('networks', 'hub', 'noun', '集线器')", "pos_is_abbreviation_with_full_stop"),
        (ADD_ROW + "('networks', 'hub', 'n.', '???')", "senses_gloss_zh_has_chinese"),
        (ADD_ROW + "('networks', 'hub', 'n.', '集线器', '', 'A hub.')", "examples_zh_not_blank"),
        ("UPDATE dictionaries SET id = '../networks'", "id_is_lowercase_with_hyphens"),
        ("UPDATE dictionaries SET title_zh = ' '", "dictionaries_title_zh_not_blank"),
        ("UPDATE entries SET headword = 'router '", "entries_headword_is_one_trimmed_line"),
        ("UPDATE entries SET exam_tags = '{sat}'", "entries_exam_tags_are_known"),
        ("UPDATE entries SET aliases = '{NULL}'", "entries_aliases_not_blank"),
        ("""UPDATE entries SET inflections = '["routers"]'""", "inflections_have_kind_and_form"),
        ("UPDATE daily_items SET kind = 'word'", "daily_items_word_has_only_an_entry"),
        ("UPDATE daily_items SET target_zh = NULL", "translation_has_field_and_sentences"),
        ("UPDATE word_books SET id = 'my-words'", "word_books_id_is_not_reserved"),
        ("DELETE FROM entries", "word_book_items_entry_id_fkey"),
        ("TRUNCATE examples", "would bypass change tracking"),
    ],
)
def test_an_invalid_change_is_refused_by_name(session, statement, expected_error):
    create_book(session, [create_entry(session, "router")])
    create_daily_sentence(session, "2027-03-01")
    session.execute(text("SET CONSTRAINTS ALL IMMEDIATE"))

    with pytest.raises(DBAPIError, match=expected_error):
        session.execute(text(statement))
