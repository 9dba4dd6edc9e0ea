"""Rules that embed a relative clause, an indirect question or a time clause in a phrase."""

from gewu.translation.chinese import fill_template, join_texts
from gewu.translation.transfer.noun_rules import insert_description
from gewu.translation.transfer.phrases import Chunk, Phrase, Phrases, join_phrases
from gewu.translation.transfer.predicates import attach_verb_modifiers
from gewu.translation.transfer.rules import Rule, use_template

# A long clause stays after its noun, unless the main verb is still to come.
_SHORT_PREDICATE = "(?!VP:long (?!VP:finite)) VP:finite"


def _build_degree_question(questions: Phrases, clause: Phrases) -> Phrase:
    return Phrase(Chunk.NP, fill_template(questions[0].body, join_phrases(clause)))


def _complete_verb(verbs: Phrases, clause: Phrases) -> Phrase:
    return attach_verb_modifiers(verbs[0], join_texts(verbs[0].body, join_phrases(clause)), [])


def _build_time_phrase(subordinators: Phrases, subjects: Phrases, predicates: Phrases) -> Phrase:
    """Make a modifier of the nearest verb, without a pronoun that repeats that verb's subject."""
    nouns = [subject for subject in subjects if subject.lemma not in ("it", "they")]
    template = subordinators[0].body.replace("当", "在")
    body = fill_template(template, join_phrases(nouns + predicates))
    return Phrase(Chunk.PP, body, subordinators[0].lemma)


EMBEDDED_CLAUSE_RULES = (
    Rule(
        "relative clause",
        f"(NP) RELATIVE (NP VP:finite | {_SHORT_PREDICATE})",
        insert_description,
    ),
    Rule("contact clause", "(NP) (NP:embedded VP:finite)", insert_description),
    Rule(
        "adverbial relative clause",
        f"(NP) SUBORDINATOR:nominal (NP {_SHORT_PREDICATE})",
        insert_description,
    ),
    Rule(
        "indirect question",
        "(QUESTION=whether/whether_or_not/how/why/where/to_what_extent) DO/MODAL? (NP) (VP:finite)",
        use_template("{1}{0}{2}", Chunk.NP),
    ),
    Rule("question of degree", "(QUESTION:nominal) (NP VP:finite)", _build_degree_question),
    Rule(
        "questioned object",
        "(QUESTION=how_many/how_much/which NP | QUESTION=what) (NP VP:finite)",
        use_template("{1}{0}", Chunk.NP),
    ),
    Rule(
        "questioned subject",
        "(QUESTION=how_many/how_much/which NP VP:finite | QUESTION=who VP:finite)",
        use_template("{0}", Chunk.NP),
    ),
    Rule(
        "time clause",
        "(SUBORDINATOR=when/before/after) (NP) (?!VP:long/list/fronting) (VP:finite) (?=STOP)",
        _build_time_phrase,
    ),
    Rule(
        "content clause of a nonfinite verb",
        "(VERB_GROUP:infinitive/gerund) THAT=that (NP VP:finite) (?!SUBORDINATOR)",
        _complete_verb,
    ),
    Rule("how to", "(QUESTION) (VP:infinitive)", use_template("{0}{1}", Chunk.NP)),
)
