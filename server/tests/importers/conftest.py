import shutil

import pytest

from gewu.importers.content import SourcePaths
from tests.importers.factories import CONTENT_DIRECTORY, write_cedict, write_ecdict


@pytest.fixture
def paths(tmp_path):
    """Empty sources and an empty glossary, with the real definitions and rules."""
    paths = SourcePaths(
        ecdict_file=tmp_path / "ecdict.csv",
        cedict_file=tmp_path / "cedict.js",
        wordnet_directory=tmp_path / "wordnet",
        cmudict_file=tmp_path / "cmudict.js",
        content_directory=tmp_path / "content",
    )
    written_content = shutil.ignore_patterns("glossary", "terms", "daily", "scientists.tsv")
    shutil.copytree(CONTENT_DIRECTORY, paths.content_directory, ignore=written_content)
    write_ecdict(paths)
    write_cedict(paths, {})
    paths.cmudict_file.touch()
    paths.wordnet_directory.mkdir()
    for name in ("data.noun", "data.verb", "data.adj", "data.adv"):
        (paths.wordnet_directory / name).touch()
    return paths
