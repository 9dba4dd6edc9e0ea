import pytest

from tests.factories import create_dictionary, create_entry, create_field


def find_ids(client, headword):
    return [entry["id"] for entry in client.get("/entries", params={"headword": headword}).json()]


def test_fields_are_in_their_sort_order(client, session):
    create_field(session, "aerospace", sort_index=2)
    create_field(session, "it", sort_index=1)

    assert [field["id"] for field in client.get("/fields").json()] == ["it", "aerospace"]


def test_a_sense_includes_its_source_and_examples(client, session):
    create_entry(session, "router", gloss_zh="路由器", example_en="A & B?", example_zh="甲和乙？")

    [entry] = client.get("/entries?headword=router").json()

    assert entry["senses"] == [
        {
            "pos": "n.",
            "glossZh": "路由器",
            "glossEn": None,
            "sourceId": "glossary",
            "isModelWritten": True,
            "examples": [
                {
                    "en": "A & B?",
                    "zh": "甲和乙？",
                    "audioUkUrl": "/audio/uk?text=A%20%26%20B%3F",
                    "audioUsUrl": "/audio/us?text=A%20%26%20B%3F",
                    "sourceId": "glossary",
                    "isModelWritten": True,
                    "attribution": None,
                }
            ],
        }
    ]


@pytest.mark.parametrize(
    ("headword", "query"),
    [("filter", "ﬁlter"), ("Moore's law", "moore’s-law"), ("Gödel", " GODEL "), ("C++", "c++")],
)
def test_a_headword_is_matched_on_its_search_key(client, session, headword, query):
    entry = create_entry(session, headword)

    assert find_ids(client, query) == [entry.id]


def test_the_exact_case_comes_first(client, session):
    create_entry(session, "AM")
    create_entry(session, "am")

    assert find_ids(client, "am") == ["networks:am", "networks:AM"]


def test_an_alias_finds_its_entry(client, session):
    create_entry(session, "Niels Bohr", aliases=["Bohr"])

    assert find_ids(client, "bohr") == ["networks:Niels Bohr"]


def test_an_inflected_form_lists_its_own_entry_before_the_lemma(client, session):
    create_entry(session, "route", inflections=[{"kind": "presentParticiple", "form": "routing"}])
    create_entry(session, "routing")

    assert find_ids(client, "Routing") == ["networks:routing", "networks:route"]


def test_a_withdrawn_dictionary_is_not_searched(client, session):
    create_dictionary(session, "networks", is_published=False)
    create_entry(session, "router", dictionary_id="networks")

    assert find_ids(client, "router") == []


@pytest.mark.parametrize("query", ["%", "rou_er", "'", '{"', "-", "😀"])
def test_symbols_are_searched_as_text(client, session, query):
    create_entry(session, "router")

    assert find_ids(client, query) == []


@pytest.mark.parametrize("query", [" ", "a" * 201, "a\x00b"])
def test_an_invalid_query_gets_422(client, query):
    assert client.get("/entries", params={"headword": query}).status_code == 422
