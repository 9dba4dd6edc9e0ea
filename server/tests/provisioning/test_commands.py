import hashlib
from unittest.mock import Mock

import pytest
from typer.testing import CliRunner

from gewu.cli import app
from gewu.provisioning import preparation

PINNED_BYTES = b"sentence pairs"


@pytest.fixture(autouse=True)
def environment(settings, closed_port, tmp_path, monkeypatch):
    """Pin one file, at a URL that refuses connections."""
    downloads_file = tmp_path / "downloads.tsv"
    checksum = hashlib.sha256(PINNED_BYTES).hexdigest()
    downloads_file.write_text(
        f"path\tlabel\turl\tsha256\ntatoeba/cmn.txt\t\thttp://127.0.0.1:{closed_port}/\t{checksum}\n"
    )
    for name in ("database_url", "redis_url", "data_directory"):
        monkeypatch.setenv(name.upper(), str(getattr(settings, name)))
    for name in ("ECDICT_FILE", "CEDICT_FILE", "CMUDICT_FILE"):
        monkeypatch.setenv(name, str(downloads_file))
    for name in ("WORDNET_DIRECTORY", "CONTENT_DIRECTORY"):
        monkeypatch.setenv(name, str(tmp_path))


@pytest.fixture(autouse=True)
def prepare_server(monkeypatch):
    mock = Mock()
    monkeypatch.setattr(preparation, "prepare_server", mock)
    return mock


@pytest.fixture
def input_directory(tmp_path):
    directory = tmp_path / "input"
    (directory / "tatoeba").mkdir(parents=True)
    (directory / "tatoeba/cmn.txt").write_bytes(PINNED_BYTES)
    return directory


def import_sources(directory):
    return CliRunner().invoke(app, ["import-optional-sources", "--from-directory", str(directory)])


def test_a_source_in_the_directory_is_imported_without_a_download(input_directory, prepare_server):
    import_sources(input_directory)

    _, paths = prepare_server.call_args.args
    assert paths.tatoeba_file.read_bytes() == PINNED_BYTES


def test_a_later_import_does_not_need_the_directory(input_directory, prepare_server):
    import_sources(input_directory)
    (input_directory / "tatoeba/cmn.txt").unlink()
    prepare_server.reset_mock()

    CliRunner().invoke(app, ["prepare"])

    _, paths = prepare_server.call_args.args
    assert paths.tatoeba_file.read_bytes() == PINNED_BYTES


def test_unrelated_files_are_not_copied(input_directory, settings):
    (input_directory / "tatoeba/notes.txt").touch()

    import_sources(input_directory)

    assert [path.name for path in settings.data_directory.rglob("*.txt")] == ["cmn.txt"]


def test_a_wrong_checksum_fails_and_keeps_the_installed_source(input_directory, settings):
    import_sources(input_directory)
    (input_directory / "tatoeba/cmn.txt").write_bytes(b"other bytes")

    result = import_sources(input_directory)

    assert result.exit_code == 1
    assert (settings.data_directory / "sources/tatoeba/cmn.txt").read_bytes() == PINNED_BYTES
