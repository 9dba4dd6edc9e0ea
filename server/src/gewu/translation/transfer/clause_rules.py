"""Rules that form clauses and order them."""

from dataclasses import replace

from gewu.translation.chinese import fill_template, join_texts
from gewu.translation.transfer.phrases import Chunk, Phrase, Phrases, join_phrases
from gewu.translation.transfer.predicates import render_object
from gewu.translation.transfer.rules import Rule, use_template

_CLAUSE = "(CLAUSE | VP:finite)"


def _front_reporting_verb(subjects: Phrases, predicates: Phrases) -> Phrase:
    subject, predicate = subjects[0], predicates[0]
    if "negative" in subject.features:
        negation = "未" if "completed" in predicate.features else "不"
        return Phrase(Chunk.CLAUSE, join_texts(negation, predicate.text, subject.body))
    aspect = "" if predicate.features & {"modal", "negative", "stative"} else "了"
    return Phrase(
        Chunk.CLAUSE, join_texts(predicate.text, aspect, render_object(predicate, subject))
    )


def _build_subordinate_clause(subordinators: Phrases, clauses: Phrases) -> Phrase:
    body = fill_template(subordinators[0].body, join_phrases(clauses))
    return replace(subordinators[0], category=Chunk.SUBCLAUSE, body=body)


SUBJECT_RULES = (
    Rule("impersonal it", "NP=it (VP:impersonal)", use_template("{0}", Chunk.CLAUSE)),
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
        "COMMA RELATIVE=which (VP:finite)",
        use_template("这{0}", Chunk.SUBCLAUSE, feature="trailing"),
    ),
    Rule(
        "long relative clause",
        "COMMA? RELATIVE (VP:finite)",
        use_template("其{0}", Chunk.SUBCLAUSE, feature="trailing"),
    ),
    Rule("leading purpose", "(VP:infinitive) (?=COMMA)", use_template("为了{0}", Chunk.PP)),
)

CLAUSE_RULES = (
    Rule(
        "content clause",
        f"{_CLAUSE} THAT=that ((?: PP/SUBCLAUSE/COMMA )* CLAUSE)",
        use_template("{0}{1}", Chunk.CLAUSE),
    ),
    Rule("coordinated clauses", f"{_CLAUSE} AND=and (CLAUSE)", use_template("{0}，且{1}")),
    Rule("contrasted clauses", f"{_CLAUSE} (AND) (CLAUSE)", use_template("{0}，{1}{2}")),
    Rule("and after a comma", "(COMMA) AND=and", use_template("{0}并且", Chunk.PP)),
    Rule(
        "contrasting while",
        "COMMA (SUBCLAUSE=while)",
        lambda clauses: replace(
            clauses[0], lemma="whereas", body="而" + clauses[0].body[1:-1]
        ).add_features("trailing"),
    ),
    Rule("subordinate clause", "(SUBORDINATOR) (PP* CLAUSE | VP)", _build_subordinate_clause),
    Rule(
        "concession",
        "(SUBCLAUSE=although/though/even_though) COMMA (CLAUSE)",
        use_template("{0}，但{1}", head=1),
    ),
    Rule(
        "trailing subordinate clause",
        f"{_CLAUSE} COMMA? (SUBCLAUSE:trailing)",
        use_template("{0}，{1}"),
    ),
    Rule("fronted subordinate clause", f"{_CLAUSE} COMMA? (SUBCLAUSE)", use_template("{1}，{0}")),
    Rule("resulting participle", "(CLAUSE) COMMA (VP:gerund)", use_template("{0}，{1}")),
)
