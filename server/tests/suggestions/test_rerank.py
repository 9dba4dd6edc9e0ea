import pytest

from tests.factories import create_dictionary, create_entry


def fetch_candidates(client, query, **body):
    response = client.post("/rerank", json={"query": query, **body})
    return response.raise_for_status().json()["candidates"]


def fetch_headwords(client, query, **body):
    return [candidate["headword"] for candidate in fetch_candidates(client, query, **body)]


def test_candidates_are_ordered_by_kind_of_match(client, session):
    create_entry(session, "round-trip time", gloss_zh="往返时延", frequency=50)
    create_entry(session, "jitter", gloss_zh="时延抖动", frequency=40)
    create_entry(session, "lag", gloss_zh="延迟", frequency=30)
    create_entry(session, "latency", gloss_zh="时延；延迟")

    candidates = fetch_candidates(client, "时延")

    assert [(item["headword"], item["matchKind"]) for item in candidates] == [
        ("latency", "whole"),
        ("lag", "synonym"),
        ("jitter", "prefix"),
        ("round-trip time", "substring"),
    ]


def test_another_meaning_in_one_bulk_gloss_is_no_synonym(client, session):
    create_entry(session, "apple", gloss_zh="苹果；家伙", source_id="ecdict")
    create_entry(session, "guy", gloss_zh="家伙", frequency=50)

    assert fetch_headwords(client, "苹果") == ["apple"]


def test_a_curated_term_precedes_a_more_frequent_word(client, session):
    create_entry(session, "agreement", gloss_zh="协议", source_id="ecdict", frequency=48)
    create_entry(session, "protocol", gloss_zh="协议", frequency=38)

    assert fetch_headwords(client, "协议") == ["protocol", "agreement"]


def test_the_term_that_more_dictionaries_give_is_first_and_listed_once(client, session):
    create_entry(session, "grouping", gloss_zh="分组")
    create_entry(session, "packet", gloss_zh="分组")
    create_entry(session, "packet", gloss_zh="分组", dictionary_id="computing")

    assert fetch_headwords(client, "分组") == ["packet", "grouping"]


def test_a_tie_goes_to_the_word_with_fewer_other_meanings(client, session):
    create_entry(session, "fee", gloss_zh="学费；酬金")
    create_entry(session, "tuition", gloss_zh="学费")

    assert fetch_headwords(client, "学费") == ["tuition", "fee"]


def test_a_copied_gloss_finds_the_word_with_all_its_terms_first(client, session):
    create_entry(session, "grouping", gloss_zh="分组", frequency=40)
    create_entry(session, "packet", gloss_zh="分组；数据包")

    assert fetch_headwords(client, "分组；数据包（网络）") == ["packet", "grouping"]


def test_an_inflection_collapses_into_its_lemma(client, session):
    create_entry(session, "router", frequency=35)
    create_entry(session, "routers", lemma="router", frequency=30)

    assert fetch_headwords(client, "路由器") == ["router"]


def test_the_short_gloss_includes_the_matched_term(client, session):
    create_entry(session, "cell", gloss_zh="单元；小区；电池；牢房；蜂房；细胞")

    assert fetch_candidates(client, "细胞")[0]["shortGloss"] == "单元；小区；电池；细胞"


@pytest.mark.parametrize(
    ("query", "gloss_zh"),
    [
        ("帶寬", "带宽"),
        ("乾", "乾"),
        ("𬭊", "𬭊"),
        ("“带宽”。", "带宽"),
        ("ip地址", "IP 地址（网络）"),
    ],
)
def test_a_query_matches_a_whole_term_as_written_or_normalized(client, session, query, gloss_zh):
    create_entry(session, gloss_zh=gloss_zh)

    assert [item["matchKind"] for item in fetch_candidates(client, query)] == ["whole"]


def test_a_candidate_of_the_app_is_ranked_even_if_the_index_lacks_it(client, session):
    assert fetch_headwords(client, "路由器") == []
    entry = create_entry(session, "router")

    assert fetch_headwords(client, "路由器", candidateEntryIds=[entry.id]) == ["router"]


def test_unknown_unpublished_and_misspelt_candidates_are_dropped(client, session):
    create_dictionary(session, "draft", is_published=False)
    entry_ids = [
        "networks:unknown",
        create_entry(session, "router", dictionary_id="draft").id,
        create_entry(session, "routor", is_suspected_misspelling=True).id,
    ]

    assert fetch_headwords(client, "路由器", candidateEntryIds=entry_ids) == []


def test_field_ids_limit_the_candidates(client, session):
    create_dictionary(session, "law", field_id="law")
    create_entry(session, "agreement", gloss_zh="协议", dictionary_id="law")
    create_entry(session, "protocol", gloss_zh="协议")

    assert fetch_headwords(client, "协议", fieldIds=["law"]) == ["agreement"]


def test_a_query_of_punctuation_matches_nothing(client, session):
    create_entry(session)

    assert fetch_headwords(client, "；") == []


def test_more_than_fifty_candidates_are_rejected(client):
    body = {"query": "带宽", "candidateEntryIds": ["networks:router"] * 51}

    assert client.post("/rerank", json=body).status_code == 422
