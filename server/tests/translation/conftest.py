import pytest

from tests.translation.factories import build_model_package


@pytest.fixture(scope="session")
def model_package(tmp_path_factory):
    return build_model_package(tmp_path_factory.mktemp("package") / "translate-en_zh-test")
