import shutil
from itertools import count

import pytest

from gewu.inference.engines import get_engine_loaders
from gewu.translation.engine import DEADLINE_SECONDS, TranslationEngine
from gewu.translation.jobs import TRANSLATE
from gewu.translation.neural.download import get_model_directory
from gewu.translation.schemas import TranslationRequest
from gewu.worker import import_task_modules
from tests.factories import create_entry
from tests.translation.factories import MODEL_ALTERNATIVE, MODEL_OUTPUT

REQUEST = TranslationRequest(text="The router forwards packets.")


@pytest.fixture
def model_directory(model_package, settings):
    return shutil.copytree(model_package, get_model_directory(settings))


def test_an_installed_model_translates(session, settings, model_directory):
    translation = TranslationEngine(session, settings).run(session, REQUEST)

    assert (translation.engine, translation.target_zh) == ("neural", MODEL_OUTPUT)


def test_the_hypothesis_that_agrees_with_the_glossary_wins(session, settings, model_directory):
    create_entry(session, "router", gloss_zh=f"路由器；{MODEL_ALTERNATIVE}")

    translation = TranslationEngine(session, settings).run(session, REQUEST)

    assert translation.target_zh == MODEL_ALTERNATIVE


def test_a_running_engine_picks_up_a_new_model(session, settings, model_package):
    engine = TranslationEngine(session, settings)
    assert engine.run(session, REQUEST).engine == "dictionary"

    shutil.copytree(model_package, get_model_directory(settings))

    assert engine.run(session, REQUEST).engine == "neural"


def test_a_worker_reports_the_neural_engine_once_the_model_is_installed(
    session, settings, model_package
):
    import_task_modules(TRANSLATE.queue)
    engine = get_engine_loaders(TRANSLATE.queue)[TRANSLATE.name](session, settings)
    assert engine.get_name() == "dictionary"

    shutil.copytree(model_package, get_model_directory(settings))

    assert engine.get_name() == "neural"


def test_a_corrupt_model_is_logged_and_not_used(session, settings, model_directory, caplog):
    (model_directory / "model" / "model.bin").write_bytes(b"")

    translation = TranslationEngine(session, settings).run(session, REQUEST)

    assert translation.engine == "dictionary"
    assert str(model_directory) in caplog.text


def test_text_without_english_words_is_kept_from_the_model(session, settings, model_directory):
    request = TranslationRequest(text="路由器 https://example.org")

    translation = TranslationEngine(session, settings).run(session, request)

    assert translation.target_zh == request.text


def test_a_very_long_sentence_is_translated_in_segments(session, settings, model_directory):
    request = TranslationRequest(text="the router " * 60)

    translation = TranslationEngine(session, settings).run(session, request)

    assert translation.target_zh == MODEL_OUTPUT * 2


def test_the_sentences_finished_by_the_deadline_are_returned(session, settings, model_directory):
    times = count(step=DEADLINE_SECONDS / 2)
    engine = TranslationEngine(session, settings, clock=lambda: next(times))

    translation = engine.run(session, TranslationRequest(text="It works. It is fast. It is new."))

    assert translation.is_partial
    assert [s.target_zh for s in translation.sentences] == [MODEL_OUTPUT, MODEL_OUTPUT, ""]
