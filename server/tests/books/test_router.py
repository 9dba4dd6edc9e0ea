import pytest

from tests.factories import create_book, create_dictionary, create_entry


def test_a_book_is_listed_with_its_size_and_dictionaries(client, session):
    entries = [create_entry(session, "router"), create_entry(session, "tort", dictionary_id="law")]
    create_book(session, entries)

    [book] = client.get("/books").json()

    assert (book["wordCount"], book["dictionaryIds"]) == (2, ["law", "networks"])


@pytest.mark.parametrize(("language", "title"), [("zh-CN", "入门"), ("en", "Starter")])
def test_the_title_is_in_the_language_of_the_request(client, session, language, title):
    create_book(session, [create_entry(session)], title_zh="入门", title_en="Starter")

    [book] = client.get("/books", headers={"Accept-Language": language}).json()

    assert book["title"] == title


def test_items_are_in_teaching_order(client, session):
    create_book(session, [create_entry(session, "router"), create_entry(session, "4:2:0")])

    assert client.get("/books/starter").json()["items"] == [
        {"bookId": "starter", "headword": "router", "order": 1, "entryId": "networks:router"},
        {"bookId": "starter", "headword": "4:2:0", "order": 2, "entryId": "networks:4:2:0"},
    ]


def test_the_words_of_a_withdrawn_dictionary_leave_the_book(client, session):
    create_dictionary(session, "law", is_published=False)
    entries = [create_entry(session, "tort", dictionary_id="law"), create_entry(session, "router")]
    create_book(session, entries)

    book = client.get("/books/starter").json()

    assert (book["wordCount"], [item["headword"] for item in book["items"]]) == (1, ["router"])


def test_a_withdrawn_book_is_not_found(client, session):
    create_book(session, [create_entry(session)], is_published=False)

    response = client.get("/books/starter")

    assert (response.status_code, response.json()["code"]) == (404, "book_not_found")
