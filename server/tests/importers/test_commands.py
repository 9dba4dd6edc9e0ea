import hashlib
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler
from threading import Thread

import pytest
from typer.testing import CliRunner

from gewu.importers.commands import app
from gewu.importers.settings import SourceSettings
from tests.importers.factories import (
    make_ecdict_row,
    make_full_row,
    write_ecdict,
    write_glossary,
    write_tsv,
)

SERVED_BYTES = b"sentence pairs"


@pytest.fixture(autouse=True)
def export_source_paths(paths, monkeypatch):
    for name in SourceSettings.model_fields:
        monkeypatch.setenv(name.upper(), str(getattr(paths, name)))


@pytest.fixture
def file_url(tmp_path):
    (tmp_path / "served.txt").write_bytes(SERVED_BYTES)
    handler = partial(SimpleHTTPRequestHandler, directory=tmp_path)
    with HTTPServer(("127.0.0.1", 0), handler) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield f"http://127.0.0.1:{server.server_port}/served.txt"
        server.shutdown()


def run_command(*arguments):
    return CliRunner().invoke(app, list(map(str, arguments)))


def pin_download(paths, url, expected_bytes):
    row = ["tatoeba/cmn.txt", "", url, hashlib.sha256(expected_bytes).hexdigest()]
    write_tsv(paths.content_directory / "downloads.tsv", ["path", "label", "url", "sha256"], row)


def test_validate_succeeds_on_valid_content():
    assert run_command("validate").exit_code == 0


def test_validate_fails_and_prints_the_problem(paths):
    write_glossary(paths, "computer-networks", make_full_row(pos="noun"))

    result = run_command("validate")

    assert result.exit_code == 1
    assert "computer-networks.tsv:2: pos is 'noun'" in result.output


def test_download_saves_a_file_with_the_pinned_checksum(paths, file_url, tmp_path):
    pin_download(paths, file_url, SERVED_BYTES)

    run_command("download", tmp_path / "sources")

    assert (tmp_path / "sources/tatoeba/cmn.txt").read_bytes() == SERVED_BYTES


def test_download_discards_a_file_with_another_checksum(paths, file_url, tmp_path):
    pin_download(paths, file_url, b"other bytes")

    result = run_command("download", tmp_path / "sources")

    assert "Download failed: SHA256" in result.output
    assert not (tmp_path / "sources/tatoeba/cmn.txt").exists()


def test_compare_reports_the_rows_that_disagree(paths, tmp_path):
    write_ecdict(paths, make_ecdict_row("heap", "[计] 堆"), make_ecdict_row("thread", "[计] 线索"))
    write_glossary(paths, "computing", make_full_row("heap", "堆"), make_full_row("thread", "线程"))

    result = run_command("compare", tmp_path / "report.tsv")

    _, row = (tmp_path / "report.tsv").read_text(encoding="utf-8").splitlines()
    assert "ecdict: 1 of 2 rows agree (50.0%)" in result.output
    assert row.endswith("computing.tsv:3\tthread\t线程\tecdict: 线索")
