from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from gewu.app import create_app
from gewu.database import open_session
from gewu.sync.router import MAX_SYNC_BYTES
from gewu.sync.schemas import PAGE_SIZE
from tests.auth.factories import create_token
from tests.sync.factories import (
    EARLIER,
    LATER,
    PLAN_ID,
    build_card,
    build_favourite,
    build_plan,
    post_sync,
)

STUDY_DAY = {"planId": PLAN_ID, "date": "2020-01-01", "deviceId": str(uuid4())}


@pytest.fixture
def sync_changes(client, session):
    """Post changes for one account, and return the response body."""
    token = create_token(session)
    return lambda since=None, **changes: post_sync(client, token, since, **changes).json()


@pytest.mark.parametrize(
    ("collection", "fields"),
    [
        ("plans", build_plan()),
        ("cards", build_card("TCP/IP", updatedAt="1970-01-01T00:00:00.001Z")),
        ("studyDays", {**STUDY_DAY, "newCount": 20, "reviewCount": 3}),
        ("favourites", build_favourite(sentence='It\'s a "router" \\ 路由器 🙂')),
        ("dailyDone", {"date": "2020-01-01", "kind": "word", "doneAt": EARLIER}),
        ("preferences", {"name": "defaultAccent", "value": "uk"}),
        ("preferences", {"name": "fieldOrder", "value": ["law", "it"]}),
    ],
)
def test_a_pushed_record_is_pulled_unchanged(sync_changes, collection, fields):
    record = {"updatedAt": EARLIER, **fields}
    sync_changes(**{collection: [record]})

    assert sync_changes()["changes"][collection] == [record]


@pytest.mark.parametrize(
    ("stored_at", "pushed_at", "expected_sentence"),
    [(EARLIER, LATER, "pushed"), (LATER, EARLIER, "stored"), (LATER, LATER, "stored")],
    ids=["later", "earlier", "tie"],
)
def test_only_a_later_edit_wins(sync_changes, stored_at, pushed_at, expected_sentence):
    first = sync_changes(favourites=[build_favourite(sentence="stored", updatedAt=stored_at)])

    response = sync_changes(
        first["nextSince"], favourites=[build_favourite(sentence="pushed", updatedAt=pushed_at)]
    )

    [winner] = response["winners"]["favourites"]
    assert winner["sentence"] == expected_sentence


def test_the_later_of_two_versions_in_one_push_wins(sync_changes):
    tombstone = build_favourite(deleted=True, updatedAt=LATER)

    response = sync_changes(favourites=[tombstone, build_favourite()])

    assert response["winners"]["favourites"] == [tombstone]


def test_a_future_edit_is_clamped_to_the_server_time(sync_changes):
    response = sync_changes(favourites=[build_favourite(updatedAt="2999-01-01T00:00:00.000Z")])

    assert response["winners"]["favourites"][0]["updatedAt"] <= response["serverTime"]


def test_an_old_edit_pushed_late_is_after_the_cursor(sync_changes):
    since = sync_changes(favourites=[build_favourite("router", updatedAt=LATER)])["nextSince"]
    old_edit = build_favourite("enzyme", updatedAt=EARLIER)

    sync_changes(favourites=[old_edit])

    assert sync_changes(since)["changes"]["favourites"] == [old_edit]


def test_repeating_a_push_does_not_advance_the_cursor(sync_changes):
    since = sync_changes(cards=[build_card()])["nextSince"]

    assert sync_changes(since, cards=[build_card()])["nextSince"] == since


def test_two_plans_for_one_book_both_stay(sync_changes):
    sync_changes(plans=[build_plan()])
    sync_changes(plans=[build_plan(id=str(uuid4()))])

    assert len(sync_changes()["changes"]["plans"]) == 2


def test_pages_hold_every_record_once_with_the_plan_first(sync_changes):
    cards = [build_card(f"word {index}") for index in range(PAGE_SIZE)]
    sync_changes(cards=cards, plans=[build_plan()])

    first = sync_changes()
    second = sync_changes(first["nextSince"])

    assert (first["hasMore"], second["hasMore"]) == (True, False)
    assert first["changes"]["plans"] == [build_plan()]
    assert first["changes"]["cards"] + second["changes"]["cards"] == cards


@pytest.mark.parametrize(
    "invalid_card",
    [
        None,
        build_card("stage", stage=8),
        build_card("date", nextDue="2027-02-30"),
        build_card("time", updatedAt="0001-01-01T00:00:00+08:00"),
        build_card("\0"),
        build_card("\ud800"),
        build_card("a" * 201),
    ],
)
def test_an_invalid_record_does_not_block_the_others(sync_changes, invalid_card):
    response = sync_changes(cards=[invalid_card, build_card()])

    assert response["winners"]["cards"] == [build_card()]


@pytest.mark.parametrize("card", [build_card(), None], ids=["valid", "invalid"])
def test_a_push_of_more_than_a_page_is_refused(sync_changes, card):
    assert sync_changes(cards=[card] * (PAGE_SIZE + 1))["code"] == "invalid_input"


def test_an_oversized_body_is_refused(sync_changes):
    assert sync_changes(cards=["a" * MAX_SYNC_BYTES])["code"] == "content_too_large"


def test_a_user_cannot_read_the_records_of_another(sync_changes, client, session):
    post_sync(client, create_token(session, "grace@example.com"), plans=[build_plan()])

    assert sync_changes()["changes"]["plans"] == []


def test_a_user_cannot_overwrite_the_record_of_another_by_its_id(sync_changes, client, session):
    sync_changes(plans=[build_plan()])
    other_token = create_token(session, "grace@example.com")

    post_sync(client, other_token, plans=[build_plan(deleted=True, updatedAt=LATER)])

    assert sync_changes()["changes"]["plans"] == [build_plan()]


def test_a_reader_skips_no_record_of_concurrent_pushes(committing_settings):
    with open_session(committing_settings) as session:
        token = create_token(session)
    # Large pushes commit slowly, so without the lock the small ones would overtake them.
    batches = [
        [build_card(f"{batch_index} {index}") for index in range(size)]
        for batch_index, size in enumerate([200, 1, 1, 1] * 10)
    ]
    since, pulled_cards, is_finished = None, [], False

    with TestClient(create_app(committing_settings)) as client, ThreadPoolExecutor(8) as pool:
        pushes = [pool.submit(post_sync, client, token, cards=cards) for cards in batches]
        while not is_finished:
            are_pushes_done = all(push.done() for push in pushes)
            page = post_sync(client, token, since).json()
            since = page["nextSince"]
            pulled_cards += page["changes"]["cards"]
            is_finished = are_pushes_done and not page["hasMore"]

    assert len(pulled_cards) == sum(map(len, batches))
