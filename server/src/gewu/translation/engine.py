import logging
import threading
import time
from collections.abc import Callable
from functools import cached_property

from sqlalchemy.orm import Session

from gewu.inference.jobs import JOB_TIMEOUT_SECONDS
from gewu.settings import Settings
from gewu.translation.analysis.analyzer import Analyzer
from gewu.translation.lexicon import load_lexicon
from gewu.translation.neural.download import get_model_directory
from gewu.translation.neural.translator import NeuralTranslator
from gewu.translation.schemas import EngineName, Translation, TranslationRequest
from gewu.translation.serializers import serialize_translation
from gewu.translation.settings import TranslationSettings
from gewu.translation.transfer.translator import DictionaryTranslator

logger = logging.getLogger(__name__)

# Leaves time for the wait in the queue and for the sentence in progress.
DEADLINE_SECONDS = JOB_TIMEOUT_SECONDS - 5


class TranslationEngine:
    """Translates with the neural model once it is installed, and with the dictionary until then."""

    def __init__(
        self, session: Session, settings: Settings, clock: Callable[[], float] = time.monotonic
    ) -> None:
        lexicon = load_lexicon(TranslationSettings().content_directory / "translation")
        self._analyzer = Analyzer(session, settings, lexicon)
        self._dictionary_translator = DictionaryTranslator(lexicon)
        self._model_directory = get_model_directory(settings)
        # The worker's heartbeat thread reads `name`, which may load the model.
        self._model_lock = threading.Lock()
        self._clock = clock

    @property
    def name(self) -> EngineName:
        return "neural" if self._find_neural_translator() else "dictionary"

    def run(self, session: Session, request: TranslationRequest) -> Translation:
        deadline = self._clock() + DEADLINE_SECONDS
        neural_translator = self._find_neural_translator()
        translator = neural_translator or self._dictionary_translator
        text = self._analyzer.analyze_text(session, request.text, request.field_ids)
        targets = []
        for sentence in text.sentences:
            targets.append(translator.translate_sentence(sentence))
            if self._clock() >= deadline:
                break
        return serialize_translation(text, targets, "neural" if neural_translator else "dictionary")

    def _find_neural_translator(self) -> NeuralTranslator | None:
        with self._model_lock:
            return self._installed_translator if self._model_directory.exists() else None

    @cached_property
    def _installed_translator(self) -> NeuralTranslator | None:
        try:
            return NeuralTranslator(self._model_directory)
        except (OSError, RuntimeError, ValueError):
            logger.exception("Cannot load %s; delete it and restart", self._model_directory)
            return None
