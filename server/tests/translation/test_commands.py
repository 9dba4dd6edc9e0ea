import shutil
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler
from threading import Thread

import pooch
import pytest
from typer.testing import CliRunner

from gewu.cli import app
from gewu.translation.neural.download import get_model_directory
from gewu.translation.neural.translator import NeuralTranslator
from tests.translation.factories import MODEL_OUTPUT


@pytest.fixture
def archive_path(model_package, tmp_path):
    shutil.make_archive(tmp_path / "model", "zip", model_package.parent)
    return tmp_path / "model.zip"


@pytest.fixture
def archive_url(archive_path):
    handler = partial(SimpleHTTPRequestHandler, directory=archive_path.parent)
    with HTTPServer(("127.0.0.1", 0), handler) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield f"http://127.0.0.1:{server.server_port}/{archive_path.name}"
        server.shutdown()


@pytest.fixture
def run_download(settings, archive_path, archive_url):
    def invoke_command(url=archive_url, sha256=None):
        environment = {
            "DATABASE_URL": str(settings.database_url),
            "REDIS_URL": str(settings.redis_url),
            "DATA_DIRECTORY": str(settings.data_directory),
            "TRANSLATION_MODEL_URL": url,
            "TRANSLATION_MODEL_SHA256": sha256 or pooch.file_hash(archive_path),
            "no_proxy": "127.0.0.1",
        }
        result = CliRunner().invoke(app, ["download-translation-model"], env=environment)
        assert result.exit_code == 0, result.exception
        return result.output

    return invoke_command


def list_model_files(settings):
    return list(get_model_directory(settings).parent.glob("*"))


def test_the_downloaded_model_loads(run_download, settings):
    run_download()

    translator = NeuralTranslator(get_model_directory(settings))
    assert translator.generate_hypotheses("The router")[0] == MODEL_OUTPUT


def test_an_installed_model_is_not_downloaded_again(run_download):
    run_download()

    assert "already installed" in run_download()


def test_an_empty_url_downloads_nothing(run_download, settings):
    assert "TRANSLATION_MODEL_URL is empty" in run_download(url="")
    assert list_model_files(settings) == []


def test_a_wrong_checksum_is_reported_and_leaves_nothing(run_download, settings):
    assert "SHA256" in run_download(sha256="0" * 64)
    assert list_model_files(settings) == []


def test_an_unreachable_server_is_reported(run_download, closed_port):
    assert "Connection refused" in run_download(url=f"http://127.0.0.1:{closed_port}/model.zip")


def test_a_corrupt_archive_is_reported_and_leaves_nothing(run_download, archive_path, settings):
    archive_path.write_bytes(b"<html>")

    assert "not a zip file" in run_download()
    assert list_model_files(settings) == []
