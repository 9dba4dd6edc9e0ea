"""Rules that form clauses and order them."""

import re
from dataclasses import replace

from gewu.translation.chinese import fill_template, join_texts
from gewu.translation.transfer.phrases import Chunk, Phrase, Phrases, join_phrases
from gewu.translation.transfer.predicates import is_completed_action, render_object
from gewu.translation.transfer.rules import Rule, use_template

_CLAUSE = "(CLAUSE | VP:finite)"
_CONTENT = "(PP/ADVERB/SUBCLAUSE/COMMA* CLAUSE)"
_SUBJECT_PRONOUN = re.compile("^它们?(?![们中上的])")
_LINKS_BY_SUBORDINATOR = {"if": "，则", "unless": "，否则"}


def _front_reporting_verb(subjects: Phrases, predicates: Phrases) -> Phrase:
    subject, predicate = subjects[0], predicates[0]
    verb_text, comma, purpose = predicate.text.partition("，")
    if "negative" in subject.features:
        negation = "未" if "completed" in predicate.features else "不"
        text = join_texts(negation, verb_text, subject.body)
    else:
        aspect = "了" if is_completed_action(predicate) else ""
        text = join_texts(verb_text, aspect, render_object(predicate, subject))
    body = join_texts(text, comma, purpose)
    return replace(predicate, category=Chunk.CLAUSE, prefix="", body=body)


def _build_prohibition(subjects: Phrases, predicates: Phrases) -> Phrase:
    return Phrase(Chunk.CLAUSE, join_texts("任何", subjects[0].body, "不得", predicates[0].body))


def _build_apposition(nouns: Phrases) -> Phrase:
    text = join_texts("这是一", nouns[0].measure_word, nouns[0].text)
    return Phrase(Chunk.SUBCLAUSE, text).add_features("trailing")


def _build_subordinate_clause(subordinators: Phrases, clauses: Phrases) -> Phrase:
    clause = join_phrases(clauses)
    body = fill_template(subordinators[0].body, clause)
    return replace(subordinators[0], category=Chunk.SUBCLAUSE, body=body, dependent=clause)


def _front_subordinate_clause(clauses: Phrases, subordinate_clauses: Phrases) -> Phrase:
    subordinate = subordinate_clauses[0]
    # A pronoun cannot precede the noun that it refers to.
    content = _SUBJECT_PRONOUN.sub("", subordinate.dependent)
    link = _LINKS_BY_SUBORDINATOR.get(subordinate.lemma, "，")
    text = join_texts(
        subordinate.text.replace(subordinate.dependent, content), link, clauses[0].text
    )
    return Phrase(Chunk.CLAUSE, text)


def _build_correlative(adjectives: Phrases, subjects: Phrases) -> Phrase:
    stem = adjectives[0].text.removeprefix("更").removesuffix("的")
    return Phrase(Chunk.CLAUSE, join_texts(subjects[0].text, "越", stem))


SUBJECT_RULES = (
    Rule("the more, the more", "(NP:correlative) (NP) VP=is/are/become?", _build_correlative),
    Rule(
        "yes-no question",
        "(?: DO | (MODAL) ) (NP) (VP)",
        use_template("{1}{0}{2}吗", Chunk.CLAUSE, head=2),
    ),
    Rule("impersonal it", "NP=it (VP:impersonal | VP=take)", use_template("{0}", Chunk.CLAUSE)),
    Rule("prohibition", "(NP:negative) (?!VP:fronting) (VP:deontic)", _build_prohibition),
    Rule(
        "leading alternative",
        "AND=rather_than/instead_of (VP:gerund | PP=using) COMMA (NP) (VP:finite)",
        use_template("{1}不是{0}，而是{2}", Chunk.CLAUSE, head=2),
    ),
    Rule("reporting passive", "(NP) (?!VP:list) (VP:finite:fronting)", _front_reporting_verb),
    Rule(
        "universal subject",
        "(NP:universal) (VP:finite)",
        use_template("{0}都{1}", Chunk.CLAUSE, head=1),
    ),
    Rule(
        "clause",
        "(NP | VP:gerund) (PP/ADVERB*) (VP:finite)",
        use_template("{0}{1}{2}", Chunk.CLAUSE, head=2),
    ),
    Rule(
        "sentence relative",
        "COMMA RELATIVE=which (?!VP:passive)"
        " (VP:causal/modal | VP=is | (?!VP:stative) VP:singular)",
        use_template("这{0}", Chunk.SUBCLAUSE, feature="trailing"),
    ),
    Rule(
        "long relative clause",
        "COMMA? (RELATIVE NP? VP:finite)",
        use_template("{0}", Chunk.SUBCLAUSE, feature="trailing"),
    ),
    Rule(
        "absolute with",
        "COMMA (PP=with)",
        use_template("具有{0_dependent}", Chunk.SUBCLAUSE, feature="trailing"),
    ),
    Rule(
        "closing apposition", "(?!COMMA:clausal) COMMA (NP:indefinite) (?=STOP)", _build_apposition
    ),
    Rule("leading purpose", "(VP:infinitive) (?=COMMA)", use_template("为了{0}", Chunk.PP)),
)

CLAUSE_RULES = (
    Rule(
        "reported finding",
        "(CLAUSE/VP=show/indicate/suggest/demonstrate/reveal/find/argue/confirm/state)"
        f" THAT=that {_CONTENT}",
        use_template("{0}，{1}", Chunk.CLAUSE),
    ),
    Rule(
        "content clause",
        f"{_CLAUSE} THAT=that {_CONTENT}",
        use_template("{0}{1}", Chunk.CLAUSE),
    ),
    Rule(
        "coordinated clauses", f"{_CLAUSE} AND=and THAT=that? (CLAUSE)", use_template("{0}，且{1}")
    ),
    Rule("contrasted clauses", f"{_CLAUSE} (AND) (CLAUSE)", use_template("{0}，{1}{2}")),
    Rule("and after a comma", "(COMMA) AND=and", use_template("{0}并且", Chunk.PP)),
    Rule(
        "contrasting while",
        "(CLAUSE) COMMA (SUBCLAUSE=while)",
        use_template("{0}，而{1_dependent}"),
    ),
    Rule(
        "if then", "(SUBCLAUSE=if) COMMA ADVERB=then (CLAUSE)", use_template("{0}，那么{1}", head=1)
    ),
    Rule(
        "where after a verb",
        "(CLAUSE:passive | CLAUSE:objectless) (SUBCLAUSE=where)",
        use_template("在{1_dependent}的情况下，{0}"),
    ),
    Rule(
        "not until", "(CLAUSE:negative) (SUBCLAUSE=until)", use_template("在{1_dependent}之前，{0}")
    ),
    Rule("leading if", "(SUBCLAUSE=if) COMMA (CLAUSE)", use_template("{0}，则{1}", head=1)),
    Rule("unless", "(SUBCLAUSE=unless) COMMA (CLAUSE)", use_template("{0}，否则{1}", head=1)),
    Rule(
        "conceding while",
        "(SUBCLAUSE=while) COMMA (CLAUSE)",
        use_template("虽然{0_dependent}，但{1}", head=1),
    ),
    Rule(
        "subordinate clause", "(SUBORDINATOR) (PP/ADVERB* CLAUSE | VP)", _build_subordinate_clause
    ),
    Rule(
        "concession",
        "(SUBCLAUSE=although/though/even_though) COMMA (CLAUSE)",
        use_template("{0}，但{1}", head=1),
    ),
    Rule(
        "fronted subordinate clause",
        f"{_CLAUSE} COMMA? (?!SUBCLAUSE:trailing) (SUBCLAUSE)",
        _front_subordinate_clause,
    ),
)

# These come last, so that a result is not fronted with the condition before it.
TRAILING_CLAUSE_RULES = (
    Rule(
        "trailing subordinate clause",
        "(CLAUSE/SUBCLAUSE/VP/NP) COMMA? (SUBCLAUSE:trailing)",
        use_template("{0}，{1}"),
    ),
)
