from sqlalchemy.orm import Session

from gewu.inference.engines import register_engine
from gewu.recognition.asr.decoder import SpeechDecoder
from gewu.recognition.asr.ranking import rank_transcripts
from gewu.recognition.asr.silence import trim_silence
from gewu.recognition.jobs import ASR, AsrRequest
from gewu.recognition.schemas import MAX_CANDIDATE_COUNT, RecognizedSpeech
from gewu.recognition.vocabulary import VocabularyCache
from gewu.settings import Settings

# Includes the whole glossary. Rarer entries would crowd out the words that sound like them.
MIN_TERM_FREQUENCY = 12


class AsrEngine:
    name = "pocketsphinx"

    def __init__(self, session: Session, settings: Settings) -> None:
        self._vocabulary = VocabularyCache(session, SpeechDecoder, MIN_TERM_FREQUENCY)

    def run(self, session: Session, request: AsrRequest) -> RecognizedSpeech:
        transcript, *alternatives = self._transcribe_samples(session, request.samples) or [""]
        return RecognizedSpeech(
            transcript=transcript, alternatives=alternatives[:MAX_CANDIDATE_COUNT]
        )

    def _transcribe_samples(self, session: Session, samples: bytes) -> list[str]:
        speech = trim_silence(samples)
        if not speech:
            return []
        sentences, terms = self._vocabulary.get_index(session).decode_speech(speech)
        return rank_transcripts(sentences, terms)


register_engine(ASR, AsrEngine)
