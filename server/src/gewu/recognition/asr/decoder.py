"""PocketSphinx with two searches: one for any sentence, and one for a single dictionary term."""

from collections.abc import Iterable, Mapping
from itertools import chain, islice
from tempfile import NamedTemporaryFile

import pocketsphinx  # type: ignore[import-untyped]  # It ships no py.typed marker.

from gewu.recognition.asr.lexicon import WORD_SEPARATOR, format_language_model, register_terms
from gewu.recognition.asr.ranking import Hypotheses
from gewu.recognition.jobs import BYTES_PER_SECOND
from gewu.recognition.vocabulary import Term

SENTENCE_SEARCH = "sentence"
TERM_SEARCH = "term"
MAX_TERM_SECONDS = 4
# Many paths through the lattice differ only in their timing.
MAX_PATH_COUNT = 200
# The probability of a word that the stock language model lacks, relative to the average word's.
ADDED_WORD_WEIGHT = 0.3
MIN_ADDED_WORD_FREQUENCY = 27
# The cepstral mean of one word describes its vowel as much as the microphone, so only this share
# of the mean spectral shape is subtracted.
CEPSTRAL_MEAN_SHARE = 0.5


class SpeechDecoder:
    def __init__(self, terms: Iterable[Term]) -> None:
        self._decoder = pocketsphinx.Decoder(lm=None, loglevel="FATAL")
        terms_by_token = register_terms(self._decoder, terms)
        self._add_term_search(terms_by_token)
        self._add_sentence_search(terms_by_token)
        self._spellings = {
            token: term.text for token, term in terms_by_token.items() if term.text != token
        }

    def decode_speech(self, samples: bytes) -> tuple[Hypotheses, Hypotheses]:
        """Return the best sentences and the best terms."""
        self._start_search(SENTENCE_SEARCH)
        sentences = self._run_search(samples, measures_cepstral_mean=True)
        if len(samples) > MAX_TERM_SECONDS * BYTES_PER_SECOND:
            return sentences, Hypotheses(texts=[], score=0)

        cepstral_mean = _reduce_cepstral_mean(self._decoder.get_cmn())
        self._start_search(TERM_SEARCH)
        self._decoder.set_cmn(cepstral_mean)
        paths = self._run_search(samples, measures_cepstral_mean=False)
        terms = [self._spellings.get(text, text) for text in paths.texts if " " not in text]
        return sentences, Hypotheses(terms, paths.score)

    def _add_term_search(self, terms_by_token: Mapping[str, Term]) -> None:
        with NamedTemporaryFile("w", encoding="utf-8", suffix=".lm") as file:
            file.writelines(f"{line}\n" for line in format_language_model(terms_by_token))
            file.flush()
            self._decoder.add_lm_file(TERM_SEARCH, file.name)

    def _add_sentence_search(self, terms_by_token: Mapping[str, Term]) -> None:
        stock_model_path = pocketsphinx.Config()["lm"]
        logmath = self._decoder.logmath
        model = pocketsphinx.NGramModel(self._decoder.config, logmath, stock_model_path)
        for token, term in terms_by_token.items():
            is_missing = WORD_SEPARATOR not in token and model.prob([token]) == logmath.get_zero()
            if is_missing and term.frequency >= MIN_ADDED_WORD_FREQUENCY:
                model.add_word(token, ADDED_WORD_WEIGHT)
        self._decoder.add_lm(SENTENCE_SEARCH, model)

    def _start_search(self, search_name: str) -> None:
        self._decoder.activate_search(search_name)
        self._decoder.reinit_feat()  # Forgets the noise and the voice of the last recording.

    def _run_search(self, samples: bytes, *, measures_cepstral_mean: bool) -> Hypotheses:
        self._decoder.start_utt()
        self._decoder.process_raw(samples, full_utt=measures_cepstral_mean)
        self._decoder.end_utt()
        best_path = self._decoder.hyp()
        paths = chain([best_path], islice(self._decoder.nbest() or [], MAX_PATH_COUNT))
        return Hypotheses(
            texts=list(dict.fromkeys(path.hypstr for path in paths if path and path.hypstr)),
            score=best_path.score if best_path else 0,
        )


def _reduce_cepstral_mean(cepstral_mean: str) -> str:
    loudness, *shape = cepstral_mean.split(",")
    return ",".join([loudness, *(str(CEPSTRAL_MEAN_SHARE * float(value)) for value in shape)])
