from gewu.recognition import vocabulary
from gewu.recognition.vocabulary import VocabularyCache
from tests.factories import create_dictionary, create_entry


def create_cache(session):
    return VocabularyCache(session, lambda terms: {term.text for term in terms}, min_frequency=10)


def test_holds_headwords_and_their_inflections(session):
    create_entry(session, "ox", frequency=10, inflections=[{"kind": "plural", "form": "oxen"}])

    assert create_cache(session).get_index(session) == {"ox", "oxen"}


def test_omits_rare_entries(session):
    create_entry(session, "zyzzyva", frequency=9)

    assert create_cache(session).get_index(session) == set()


def test_omits_unpublished_dictionaries(session):
    create_dictionary(session, "draft", is_published=False)
    create_entry(session, "router", dictionary_id="draft", frequency=30)

    assert create_cache(session).get_index(session) == set()


def test_follows_a_new_catalogue_revision(session, monkeypatch):
    cache = create_cache(session)
    create_entry(session, "router", frequency=30)
    monkeypatch.setattr(vocabulary, "get_catalogue_revision", lambda _: "next")

    assert cache.get_index(session) == {"router"}
