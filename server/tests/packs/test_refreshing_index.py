from queue import Queue

import pytest

from gewu.database import open_session
from gewu.packs.building import build_pack
from gewu.packs.refreshing_index import RefreshingIndex
from tests.factories import create_entry

LOAD_TIMEOUT_SECONDS = 10


@pytest.fixture
def session(committing_settings):
    with open_session(committing_settings) as session:
        yield session


@pytest.fixture
def load_results():
    """Each load of the index waits for the next value of this queue."""
    results = Queue()
    results.put("old")
    return results


@pytest.fixture
def index(session, committing_settings, load_results):
    return RefreshingIndex(
        session, committing_settings, lambda _: load_results.get(timeout=LOAD_TIMEOUT_SECONDS)
    )


def test_an_unchanged_catalogue_starts_no_rebuild(index, session):
    index.get_index(session)

    assert index.rebuild_thread is None


def test_the_old_index_serves_until_the_new_one_is_complete(
    index, session, committing_settings, load_results
):
    create_entry(session)
    session.commit()
    build_pack(committing_settings, "networks")
    assert [index.get_index(session), index.get_index(session)] == ["old", "old"]

    load_results.put("new")
    index.rebuild_thread.join()

    assert index.get_index(session) == "new"
