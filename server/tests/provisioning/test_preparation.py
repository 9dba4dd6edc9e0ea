from dataclasses import replace

import pytest

from gewu.database import open_session
from gewu.importers.content import SourcePaths
from gewu.loading.fingerprint import compute_fingerprint
from gewu.loading.history import record_import
from gewu.loading.service import load_content
from gewu.provisioning.errors import ProvisioningError
from gewu.provisioning.preparation import prepare_server
from tests.loading.factories import build_content, build_entry


@pytest.fixture
def paths(tmp_path):
    """Sources that no reader can parse, so that an import of them would fail."""
    directory = tmp_path / "sources"
    directory.mkdir()
    file = directory / "source.txt"
    file.write_text("first")
    return SourcePaths(file, file, directory, file, directory, tatoeba_file=file)


@pytest.fixture
def imported_settings(committing_settings, paths):
    with open_session(committing_settings) as session:
        load_content(session, build_content(build_entry("router")))
        record_import(session, paths, compute_fingerprint(paths))
    return committing_settings


@pytest.mark.parametrize(("new_text", "is_unchanged"), [("first", True), ("other", False)])
def test_the_fingerprint_follows_the_contents_of_the_files(paths, new_text, is_unchanged):
    fingerprint = compute_fingerprint(paths)

    paths.ecdict_file.write_text(new_text)

    assert (compute_fingerprint(paths) == fingerprint) is is_unchanged


def test_missing_packs_are_built_without_reading_unchanged_sources(imported_settings, paths):
    prepare_server(imported_settings, paths)

    assert len(list(imported_settings.data_directory.rglob("*.sqlite"))) == 1


def test_an_import_that_would_lose_an_optional_source_is_refused(imported_settings, paths):
    with pytest.raises(ProvisioningError, match="The database holds tatoeba"):
        prepare_server(imported_settings, replace(paths, tatoeba_file=None))
