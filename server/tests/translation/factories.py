"""Runs the analysis and the dictionary engine without a database, and builds a tiny model."""

import numpy as np
from ctranslate2.specs import TransformerSpec
from sentencepiece import SentencePieceProcessor, SentencePieceTrainer

from gewu.translation.analysis.analyzer import analyze_words
from gewu.translation.analysis.segmentation import split_words
from gewu.translation.analysis.senses import CatalogueSense, SenseSelector
from gewu.translation.analysis.subjects import Topic, list_stems
from gewu.translation.lexicon import load_lexicon
from gewu.translation.settings import TranslationSettings
from gewu.translation.transfer.translator import DictionaryTranslator

CONTENT_DIRECTORY = TranslationSettings().content_directory
LEXICON = load_lexicon(CONTENT_DIRECTORY / "translation")
MODEL_WIDTH = 8
MODEL_OUTPUT = "甲"
MODEL_ALTERNATIVE = "乙"


def build_sense(headword, gloss_zh, *, pos="n.", subject_id="ships", is_curated=True, usage=""):
    entry_id = f"{subject_id}:{headword}"
    return CatalogueSense(
        entry_id, headword, subject_id, subject_id, subject_id, pos, gloss_zh, is_curated, usage
    )


def analyze_text(text, senses=(), subject_id=None):
    subject_ids = [subject_id] if subject_id else []
    topic = Topic(
        dict.fromkeys(subject_ids, 1.0), {}, subject_ids, subject_id, frozenset(list_stems(text))
    )
    return analyze_words(split_words(text), SenseSelector(LEXICON, senses, topic))


def read_tokens(text, senses=(), subject_id=None):
    """Return the reading of each token of `text`, by the token's text."""
    sentences = analyze_text(text, senses, subject_id)
    return {token.text: token.reading for sentence in sentences for token in sentence.tokens}


def translate_text(text, senses=(), subject_id=None):
    sentences = analyze_text(text, senses, subject_id)
    return "".join(map(DictionaryTranslator(LEXICON).translate_sentence, sentences))


def build_model_package(directory):
    """Write an Argos package whose two best hypotheses are MODEL_OUTPUT and MODEL_ALTERNATIVE."""
    (directory / "model").mkdir(parents=True)
    pieces = train_tokenizer(directory)
    logits = {"</s>": 10, MODEL_OUTPUT: 6, MODEL_ALTERNATIVE: 5}
    spec = build_blank_transformer(len(pieces))
    spec.decoder.projection.bias = np.array([logits.get(piece, 0) for piece in pieces], "float32")
    spec.register_source_vocabulary(pieces)
    spec.register_target_vocabulary(pieces)
    spec.validate()
    spec.save(str(directory / "model"))
    return directory


def train_tokenizer(directory):
    SentencePieceTrainer.train(
        sentence_iterator=iter(["The router forwards packets.", MODEL_OUTPUT, MODEL_ALTERNATIVE]),
        model_prefix=str(directory / "sentencepiece"),
        model_type="char",
        minloglevel=2,
    )
    tokenizer = SentencePieceProcessor(str(directory / "sentencepiece.model"))
    return [tokenizer.id_to_piece(piece_id) for piece_id in range(len(tokenizer))]


def build_blank_transformer(vocabulary_size):
    spec = TransformerSpec.from_config(num_layers=1, num_heads=1)
    encoder, decoder = spec.encoder, spec.decoder
    for table in (encoder.embeddings[0], decoder.embeddings, decoder.projection):
        table.weight = np.zeros((vocabulary_size, MODEL_WIDTH), "float32")
    for stack in (encoder, decoder):
        [layer] = stack.layer
        fill_block(stack, [], [])
        fill_block(layer.self_attention, layer.self_attention.linear, [3, 1])
        fill_block(layer.ffn, [layer.ffn.linear_0, layer.ffn.linear_1], [1, 1])
    cross_attention = decoder.layer[0].attention
    fill_block(cross_attention, cross_attention.linear, [1, 2, 1])
    return spec


def fill_block(block, linear_layers, fused_projection_counts):
    block.layer_norm.gamma = np.ones(MODEL_WIDTH, "float32")
    block.layer_norm.beta = np.zeros(MODEL_WIDTH, "float32")
    for layer, count in zip(linear_layers, fused_projection_counts, strict=True):
        layer.weight = np.zeros((count * MODEL_WIDTH, MODEL_WIDTH), "float32")
