from datetime import date

import pytest

from tests.factories import (
    create_daily_sentence,
    create_daily_word,
    create_dictionary,
    create_entry,
)

MARCH = "/daily?from=2027-03-01&to=2027-03-31"


def test_both_dates_are_inclusive(client, session):
    for day in (date(2027, 2, 28), date(2027, 3, 1), date(2027, 3, 31), date(2027, 4, 1)):
        create_daily_sentence(session, day)

    assert [item["date"] for item in client.get(MARCH).json()] == ["2027-03-01", "2027-03-31"]


def test_a_word_includes_a_summary_of_its_entry(client, session):
    entry = create_entry(session, "router", gloss_zh="路由器", example_en="It routes.")
    create_daily_word(session, date(2027, 3, 1), entry)

    [item] = client.get(MARCH).json()

    assert (item["headword"], item["fieldId"]) == ("router", "it")
    assert (item["entry"]["glossZh"], item["entry"]["example"]["en"]) == ("路由器", "It routes.")


def test_the_word_of_a_withdrawn_dictionary_is_omitted(client, session):
    create_dictionary(session, "law", is_published=False)
    create_daily_word(session, date(2027, 3, 1), create_entry(session, dictionary_id="law"))

    assert client.get(MARCH).json() == []


@pytest.mark.parametrize(
    ("query", "code"),
    [
        ("from=2027-03-02&to=2027-03-01", "invalid_date_range"),
        ("from=0001-01-01&to=9999-12-31", "invalid_date_range"),
        ("from=2027-02-30&to=2027-03-01", "invalid_input"),
        ("from=2027-03-01", "invalid_input"),
    ],
)
def test_an_invalid_range_gets_422(client, query, code):
    response = client.get(f"/daily?{query}")

    assert (response.status_code, response.json()["code"]) == (422, code)
