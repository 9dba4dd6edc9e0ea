"""Building and serving packs. Builds commit, so each test has a database of its own."""

import hashlib
import shutil
from unittest.mock import Mock

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import select, text

from gewu.app import create_app
from gewu.database import open_session
from gewu.packs import building, snapshot
from gewu.packs.format.writer import PACK_FORMAT_VERSION, write_pack
from gewu.packs.models import PackBuildFailure
from gewu.packs.tasks import publish_changes
from tests.factories import create_entry

CHANGE_GLOSS = "UPDATE senses SET gloss_zh = gloss_zh || '；网关'"


@pytest.fixture
def client(committing_settings):
    """A client of a server that has published version 1 of the dictionary "networks"."""
    with open_session(committing_settings) as session:
        create_entry(session, "router", dictionary_id="networks", example_en="It routes.")
    publish_changes(committing_settings)
    with TestClient(create_app(committing_settings)) as client:
        yield client


def commit_statement(settings, statement):
    with open_session(settings) as session:
        session.execute(text(statement))


def publish_edit(settings, statement):
    commit_statement(settings, statement)
    publish_changes(settings)


def get_listing(client):
    [listing] = client.get("/packs").json()
    return listing


def get_failure_message(settings):
    with open_session(settings) as session:
        return session.scalar(select(PackBuildFailure.message))


def test_the_listed_size_and_checksum_are_those_of_the_download(client):
    listing = get_listing(client)

    pack_bytes = client.get("/packs/networks").content

    assert len(pack_bytes) == listing["packSizeBytes"]
    assert hashlib.sha256(pack_bytes).hexdigest() == listing["checksum"]


def test_a_pinned_download_resumes_after_an_update(client, committing_settings):
    headers = {"Range": "bytes=100-", "If-Range": f'"{get_listing(client)["checksum"]}"'}
    first_version = client.get("/packs/networks").content
    publish_edit(committing_settings, CHANGE_GLOSS)

    response = client.get("/packs/networks?version=1", headers=headers)

    assert (response.status_code, response.content) == (206, first_version[100:])


def test_a_stale_if_range_restarts_the_download(client):
    response = client.get("/packs/networks", headers={"Range": "bytes=100-", "If-Range": '"old"'})

    assert response.status_code == 200


def test_a_range_past_the_end_gets_416_with_the_size(client):
    size = get_listing(client)["packSizeBytes"]

    response = client.get("/packs/networks", headers={"Range": f"bytes={size}-"})

    assert (response.status_code, response.json()["code"]) == (416, "range_not_satisfiable")
    assert response.headers["Content-Range"] == f"bytes */{size}"


def test_a_withdrawn_pack_cannot_be_downloaded(client, committing_settings):
    commit_statement(committing_settings, "UPDATE dictionaries SET is_published = false")

    assert client.get("/packs/networks?version=1").json()["code"] == "pack_not_found"


@pytest.mark.parametrize(
    ("statement", "expected_version"),
    [
        (CHANGE_GLOSS, 2),
        ("UPDATE entries SET ipa_uk = 'ˈruːtə'", 2),
        ("DELETE FROM examples", 2),
        ("UPDATE dictionaries SET title_en = 'Computer networks'", 2),
        ("UPDATE sources SET licence = 'CC0'", 2),
        ("UPDATE senses SET gloss_zh = gloss_zh", 1),
    ],
)
def test_only_changed_content_gets_a_new_version(
    client, committing_settings, statement, expected_version
):
    publish_edit(committing_settings, statement)

    assert get_listing(client)["packVersion"] == expected_version


def test_an_edit_during_a_build_gets_the_next_version(client, committing_settings, monkeypatch):
    def write_pack_during_edit(*arguments):
        commit_statement(committing_settings, CHANGE_GLOSS)
        write_pack(*arguments)

    with monkeypatch.context() as patch:
        patch.setattr(building, "write_pack", write_pack_during_edit)
        publish_edit(committing_settings, CHANGE_GLOSS)
    publish_changes(committing_settings)

    assert get_listing(client)["packVersion"] == 3


def test_a_failed_build_is_recorded_and_keeps_the_pack(client, committing_settings, monkeypatch):
    monkeypatch.setattr(building, "MAX_PACK_BYTES", 1000)

    publish_edit(committing_settings, CHANGE_GLOSS)

    assert "over the limit of 1,000" in get_failure_message(committing_settings)
    assert get_listing(client)["packVersion"] == 1


@pytest.mark.usefixtures("client")
def test_a_successful_build_clears_the_failure(committing_settings):
    publish_edit(committing_settings, "DELETE FROM senses")
    assert get_failure_message(committing_settings) == "The dictionary has no entry with a sense."

    publish_edit(
        committing_settings, "INSERT INTO senses VALUES ('networks:router', 1, '', '网关')"
    )

    assert get_failure_message(committing_settings) is None


def test_a_missing_file_is_rebuilt_with_the_same_bytes(client, committing_settings):
    original = client.get("/packs/networks").content
    shutil.rmtree(committing_settings.data_directory)

    publish_changes(committing_settings)

    assert client.get("/packs/networks").content == original


def test_a_truncated_file_is_rebuilt(client, committing_settings):
    original = client.get("/packs/networks").content
    [path] = committing_settings.data_directory.rglob("*.sqlite")
    path.write_bytes(original[:100])

    publish_changes(committing_settings)

    assert client.get("/packs/networks").content == original


def test_a_missing_file_that_rebuilds_differently_gets_a_new_version(
    client, committing_settings, monkeypatch
):
    shutil.rmtree(committing_settings.data_directory)
    monkeypatch.setattr(building, "write_pack", lambda path, *_: path.write_bytes(b"other"))

    publish_changes(committing_settings)

    assert get_listing(client)["packVersion"] == 2


@pytest.mark.usefixtures("client")
def test_a_full_disk_is_recorded_and_raised(committing_settings, monkeypatch):
    monkeypatch.setattr(building, "write_pack", Mock(side_effect=OSError("No space left")))

    with pytest.raises(OSError, match="No space left"):
        publish_edit(committing_settings, CHANGE_GLOSS)

    assert get_failure_message(committing_settings) == "No space left"


def test_a_pack_in_an_older_format_is_replaced(client, committing_settings, monkeypatch):
    for module in (building, snapshot):
        monkeypatch.setattr(module, "PACK_FORMAT_VERSION", PACK_FORMAT_VERSION + 1)

    publish_changes(committing_settings)

    assert get_listing(client)["packVersion"] == 2
    assert client.get("/packs/networks?version=1").status_code == 404


def test_only_the_last_three_versions_are_kept(client, committing_settings):
    for _ in range(3):
        publish_edit(committing_settings, CHANGE_GLOSS)

    assert client.get("/packs/networks?version=1").status_code == 404
    assert len(list(committing_settings.data_directory.rglob("*.sqlite"))) == 3


def test_a_build_deletes_the_file_of_an_uncommitted_build(client, committing_settings):
    orphan_path = committing_settings.data_directory / "packs" / "networks" / "orphan.sqlite"
    orphan_path.touch()

    publish_edit(committing_settings, CHANGE_GLOSS)

    assert not orphan_path.exists()
