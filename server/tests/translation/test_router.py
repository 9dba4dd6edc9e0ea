import pytest

from tests.factories import create_dictionary, create_entry


def post_text(client, text, **fields):
    response = client.post("/translate", json={"text": text, **fields})
    assert response.status_code == 200, response.text
    return response.json()


def find_token(translation, text):
    return next(token for token in translation["tokens"] if token["text"] == text)


@pytest.fixture
def glossaries(session):
    create_dictionary(session, "aviation", field_id="aerospace")
    for headword, gloss_zh in [("stall", "失速"), ("airfoil", "翼型"), ("flap", "襟翼")]:
        create_entry(
            session,
            headword,
            gloss_zh=gloss_zh,
            dictionary_id="aviation",
            example_en="A flap changes an airfoil.",
        )
    for headword, gloss_zh in [("stall", "卡顿"), ("router", "路由器"), ("packet", "分组")]:
        create_entry(session, headword, gloss_zh=gloss_zh, example_en="A router drops a packet.")


def test_acceptance_4_translates_and_links_router_as_a_noun(client, glossaries):
    translation = post_text(client, "The router forwards packets.")

    assert translation["targetZh"] == "路由器转发分组。"
    assert find_token(translation, "router") == {
        "text": "router",
        "trailingSpace": " ",
        "sentenceIndex": 0,
        "pos": "noun",
        "meaningZh": "路由器",
        "entryId": "networks:router",
    }


def test_the_dictionary_engine_translates_without_a_model(client):
    translation = post_text(client, "It is fast.")

    assert (translation["engine"], translation["isPartial"]) == ("dictionary", False)


def test_the_detected_field_decides_the_sense(client, glossaries):
    translation = post_text(client, "The flap delays the stall of the airfoil.")

    assert translation["fieldId"] == "aerospace"
    assert find_token(translation, "stall")["meaningZh"] == "失速"


@pytest.mark.parametrize(("field_id", "expected"), [("aerospace", "失速"), ("it", "卡顿")])
def test_field_ids_decide_the_sense_in_a_text_without_a_subject(
    client, glossaries, field_id, expected
):
    translation = post_text(client, "We observed a stall.", fieldIds=[field_id])

    assert find_token(translation, "stall")["meaningZh"] == expected


def test_the_text_outweighs_field_ids(client, glossaries):
    translation = post_text(client, "The flap delays the stall of the airfoil.", fieldIds=["it"])

    assert translation["fieldId"] == "aerospace"


def test_an_unpublished_dictionary_is_not_used(client, session):
    create_dictionary(session, "draft", is_published=False)
    create_entry(session, "airfoil", gloss_zh="翼型", dictionary_id="draft")

    token = find_token(post_text(client, "The airfoil is thin."), "airfoil")

    assert (token["meaningZh"], token["entryId"]) == ("", None)


def test_words_split_by_a_pdf_are_one_token(client):
    translation = post_text(client, "The net- work drops pack-\nets.")

    texts = [token["text"] for token in translation["tokens"]]
    assert texts == ["The", "network", "drops", "packets", "."]


def test_a_split_word_is_looked_up_in_the_catalogue(client, glossaries):
    assert post_text(client, "Two air-\nfoils")["sourceEn"] == "Two airfoils"


def test_a_single_line_break_is_joined(client):
    [sentence] = post_text(client, "packet\nloss is low")["sentences"]

    assert sentence["sourceEn"] == "packet loss is low"


def test_a_blank_line_separates_paragraphs(client, glossaries):
    translation = post_text(client, "The router\nforwards packets.\n\nIt is fast.")

    assert [sentence["paragraphIndex"] for sentence in translation["sentences"]] == [0, 1]
    assert translation["targetZh"] == "路由器转发分组。\n\n它很快。"


def test_text_of_invisible_characters_gives_an_empty_translation(client):
    translation = post_text(client, "\u200b")

    assert (translation["targetZh"], translation["tokens"]) == ("", [])


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [("😀" * 2000, 200), ("a" * 2001, 422), (" \n", 422), ("a\x00b", 422)],
    ids=["at the limit", "over the limit", "blank", "NUL"],
)
def test_text_is_validated(client, text, expected_status):
    assert client.post("/translate", json={"text": text}).status_code == expected_status
