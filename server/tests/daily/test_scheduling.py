from datetime import date, timedelta

import pytest
from sqlalchemy import delete

from gewu.catalogue.models import Entry
from gewu.daily.models import DailyItem, DailyPoolItem
from gewu.daily.scheduling import fill_daily_items
from gewu.daily.service import list_daily_items
from tests.factories import create_daily_word, create_entry, save_row

TODAY = date(2027, 3, 1)
POOL_HEADWORDS = ["hub", "router", "switch"]


@pytest.fixture(autouse=True)
def word_pool(session):
    for position, headword in enumerate(POOL_HEADWORDS):
        entry = create_entry(session, headword)
        save_row(
            session, DailyPoolItem(kind="word", position=position, entry_id=entry.id, note="注")
        )


def list_headwords(session, days_each_way):
    offset = timedelta(days=days_each_way)
    return [item.headword for item in list_daily_items(session, TODAY - offset, TODAY + offset)]


def test_the_past_30_days_and_the_next_30_are_filled(session):
    fill_daily_items(session, TODAY)

    assert len(list_headwords(session, days_each_way=30)) == 61


def test_consecutive_days_rotate_through_the_pool(session):
    fill_daily_items(session, TODAY)

    assert sorted(list_headwords(session, days_each_way=1)) == POOL_HEADWORDS


def test_an_editors_item_is_kept(session):
    create_daily_word(session, TODAY, create_entry(session, "qubit"))

    fill_daily_items(session, TODAY)

    assert list_headwords(session, days_each_way=0) == ["qubit"]


def test_an_item_that_an_editor_deleted_is_not_restored(session):
    fill_daily_items(session, TODAY)
    session.execute(delete(DailyItem).filter_by(date=TODAY))

    fill_daily_items(session, TODAY)

    assert list_headwords(session, days_each_way=0) == []


def test_a_pool_word_without_an_entry_is_skipped(session):
    session.execute(delete(Entry).filter_by(headword="hub"))

    fill_daily_items(session, TODAY)

    assert set(list_headwords(session, days_each_way=30)) == {"router", "switch"}
