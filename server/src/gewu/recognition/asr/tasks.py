from sqlalchemy.orm import Session

from gewu.inference.engines import register_engine
from gewu.packs.refreshing_index import RefreshingIndex
from gewu.recognition.asr.decoder import SpeechDecoder
from gewu.recognition.asr.ranking import rank_transcripts
from gewu.recognition.asr.silence import trim_silence
from gewu.recognition.jobs import ASR, AsrRequest
from gewu.recognition.schemas import MAX_CANDIDATE_COUNT, RecognizedSpeech
from gewu.recognition.vocabulary import iterate_terms
from gewu.settings import Settings

# Includes the whole glossary. Rarer entries would crowd out the words that sound like them.
MIN_TERM_FREQUENCY = 12


class AsrEngine:
    name = "pocketsphinx"

    def __init__(self, session: Session, settings: Settings) -> None:
        self._decoder = RefreshingIndex(session, settings, _load_decoder)

    def run(self, session: Session, request: AsrRequest) -> RecognizedSpeech:
        return transcribe_speech(self._decoder.get_index(session), request.samples)


def transcribe_speech(decoder: SpeechDecoder, samples: bytes) -> RecognizedSpeech:
    speech = trim_silence(samples)
    transcripts = rank_transcripts(*decoder.decode_speech(speech)) if speech else []
    transcript, *alternatives = transcripts or [""]
    return RecognizedSpeech(transcript=transcript, alternatives=alternatives[:MAX_CANDIDATE_COUNT])


def _load_decoder(session: Session) -> SpeechDecoder:
    return SpeechDecoder(iterate_terms(session, MIN_TERM_FREQUENCY))


register_engine(ASR, AsrEngine)
