from pathlib import Path

import pytest

from gewu.auth.settings import AuthSettings
from gewu.importers.settings import SourceSettings
from gewu.settings import Settings
from gewu.translation.settings import TranslationSettings

MANUAL = (Path(__file__).parents[2] / "docs/deployment.md").read_text(encoding="utf-8")


@pytest.mark.parametrize("model", [Settings, AuthSettings, SourceSettings, TranslationSettings])
def test_the_deployment_manual_lists_every_setting(model):
    undocumented = [name for name in model.model_fields if f"| `{name.upper()}`" not in MANUAL]

    assert undocumented == []
