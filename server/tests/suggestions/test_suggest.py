import pytest

from tests.factories import create_dictionary, create_entry


def fetch_suggestions(client, query, **body):
    response = client.post("/suggest", json={"query": query, **body})
    return response.raise_for_status().json()["suggestions"]


def fetch_texts(client, query, **body):
    return [suggestion["text"] for suggestion in fetch_suggestions(client, query, **body)]


def test_a_suggestion_summarizes_its_entry(client, session):
    create_entry(session, "protocol", gloss_zh="协议；规程；规约；礼仪；草案")

    assert fetch_suggestions(client, "protocal") == [
        {
            "text": "protocol",
            "headword": "protocol",
            "entryId": "networks:protocol",
            "dictionaryId": "networks",
            "fieldId": "it",
            "pos": "n.",
            "shortGloss": "协议；规程；规约；礼仪",
        }
    ]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("netwrok", "network"),
        ("“Netwrok”,", "network"),
        ("fiziks", "physics"),
        ("balast tank", "ballast tank"),
        ("architure", "architecture"),
        ("einstien", "Einstein"),
    ],
)
def test_a_misspelling_is_corrected(client, session, query, expected):
    create_entry(session, expected, frequency=30)

    assert fetch_texts(client, query) == [expected]


def test_an_inflected_suggestion_opens_its_lemma(client, session):
    create_entry(session, "receive", inflections=[{"kind": "past", "form": "received"}])

    first = fetch_suggestions(client, "recieved")[0]

    assert (first["text"], first["headword"]) == ("received", "receive")


def test_the_more_frequent_of_two_equally_close_words_is_first(client, session):
    create_entry(session, "cable", frequency=20)
    create_entry(session, "table", frequency=50)

    assert fetch_texts(client, "able") == ["table", "cable"]


def test_a_word_much_less_probable_than_the_best_is_omitted(client, session):
    create_entry(session, "protocol", frequency=45)
    create_entry(session, "photocall", frequency=15)

    assert fetch_texts(client, "protocal") == ["protocol"]


def test_a_word_of_another_field_does_not_set_the_cutoff(client, session):
    create_dictionary(session, "law", field_id="law")
    create_entry(session, "protocol", frequency=45)
    create_entry(session, "proposal", dictionary_id="law", frequency=15)

    assert fetch_texts(client, "protocal", fieldIds=["law"]) == ["proposal"]


def test_a_homophone_is_listed_when_no_spelling_is_close(client, session):
    create_entry(session, "fizzes", frequency=15)
    create_entry(session, "physics", frequency=40)

    assert "physics" in fetch_texts(client, "fiziks")


def test_a_word_in_two_dictionaries_is_listed_once(client, session):
    create_entry(session, "router")
    create_entry(session, "router", dictionary_id="mechanical")

    assert fetch_texts(client, "rotuer") == ["router"]


def test_at_most_ten_words_are_listed(client, session):
    for letter in "abcdefghijkl":
        create_entry(session, f"cab{letter}")

    assert len(fetch_texts(client, "cab")) == 10


def test_a_suspected_misspelling_is_not_suggested(client, session):
    create_entry(session, "protocal", is_suspected_misspelling=True)

    assert fetch_texts(client, "protocall") == []


def test_a_dictionary_that_is_withdrawn_after_indexing_is_not_suggested(client, session):
    dictionary = create_dictionary(session)
    create_entry(session, "router")
    assert fetch_texts(client, "rotuer") == ["router"]

    dictionary.is_published = False
    session.flush()

    assert fetch_texts(client, "rotuer") == []


def test_field_ids_limit_the_suggestions(client, session):
    create_dictionary(session, "law", field_id="law")
    create_entry(session, "tort", dictionary_id="law")
    create_entry(session, "port")

    assert fetch_texts(client, "portt", fieldIds=["law"]) == ["tort"]


@pytest.mark.parametrize("query", ["%", "--", "😀", "12"])
def test_a_query_without_letters_has_no_suggestions(client, session, query):
    create_entry(session, "AM")

    assert fetch_texts(client, query) == []


@pytest.mark.parametrize("query", [" ", "a" * 201, "a\0b"])
def test_an_invalid_query_is_rejected(client, query):
    assert client.post("/suggest", json={"query": query}).status_code == 422
