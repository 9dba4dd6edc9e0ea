from gewu.recognition.vocabulary import iterate_terms
from tests.factories import create_dictionary, create_entry


def list_texts(session):
    return [term.text for term in iterate_terms(session, min_frequency=10)]


def test_includes_headwords_and_their_inflections(session):
    create_entry(session, "ox", frequency=10, inflections=[{"kind": "plural", "form": "oxen"}])

    assert list_texts(session) == ["ox", "oxen"]


def test_omits_rare_entries(session):
    create_entry(session, "zyzzyva", frequency=9)

    assert list_texts(session) == []


def test_omits_unpublished_dictionaries(session):
    create_dictionary(session, "draft", is_published=False)
    create_entry(session, "router", dictionary_id="draft", frequency=30)

    assert list_texts(session) == []
