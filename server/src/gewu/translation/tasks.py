from gewu.inference.engines import register_engine
from gewu.translation.engine import TranslationEngine
from gewu.translation.jobs import TRANSLATE

register_engine(TRANSLATE, TranslationEngine)
