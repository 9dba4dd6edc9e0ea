"""Rules that form clauses and order them."""

from dataclasses import replace

from gewu.translation.chinese import fill_template, join_texts
from gewu.translation.transfer.phrases import Chunk, Phrase, Phrases, join_phrases
from gewu.translation.transfer.predicates import render_object
from gewu.translation.transfer.rules import Rule, use_template

_CLAUSE = "(CLAUSE | VP:finite)"


def _front_reporting_verb(subjects: Phrases, predicates: Phrases) -> Phrase:
    subject, predicate = subjects[0], predicates[0]
    verb_text, comma, purpose = predicate.text.partition("，")
    if "negative" in subject.features:
        negation = "未" if "completed" in predicate.features else "不"
        text = join_texts(negation, verb_text, subject.body)
    else:
        aspect = "" if predicate.features & {"modal", "negative", "stative"} else "了"
        text = join_texts(verb_text, aspect, render_object(predicate, subject))
    return Phrase(Chunk.CLAUSE, join_texts(text, comma, purpose))


def _build_subordinate_clause(subordinators: Phrases, clauses: Phrases) -> Phrase:
    clause = join_phrases(clauses)
    body = fill_template(subordinators[0].body, clause)
    return replace(subordinators[0], category=Chunk.SUBCLAUSE, body=body, dependent=clause)


def _front_subordinate_clause(clauses: Phrases, subordinate_clauses: Phrases) -> Phrase:
    subordinate = subordinate_clauses[0]
    # A pronoun cannot precede the noun that it refers to.
    content = subordinate.dependent.removeprefix("它们").removeprefix("它")
    link = "，否则" if subordinate.lemma == "unless" else "，"
    text = join_texts(
        subordinate.text.replace(subordinate.dependent, content), link, clauses[0].text
    )
    return Phrase(Chunk.CLAUSE, text)


def _build_correlative(adjectives: Phrases, subjects: Phrases) -> Phrase:
    stem = adjectives[0].text.removeprefix("更").removesuffix("的")
    return Phrase(Chunk.CLAUSE, join_texts(subjects[0].text, "越", stem))


SUBJECT_RULES = (
    Rule("the more, the more", "(NP:comparative) (NP) VP=is/are?", _build_correlative),
    Rule(
        "yes-no question",
        "(?: DO | (MODAL) ) (NP) (VP)",
        use_template("{1}{0}{2}吗", Chunk.CLAUSE, head=2),
    ),
    Rule("impersonal it", "NP=it (VP:impersonal | VP=take)", use_template("{0}", Chunk.CLAUSE)),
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
    Rule(
        "absolute with",
        "COMMA (PP=with)",
        use_template("具有{0_dependent}", Chunk.SUBCLAUSE, feature="trailing"),
    ),
    Rule("leading purpose", "(VP:infinitive) (?=COMMA)", use_template("为了{0}", Chunk.PP)),
)

CLAUSE_RULES = (
    Rule(
        "content clause",
        f"{_CLAUSE} THAT=that (PP/ADVERB/SUBCLAUSE/COMMA* CLAUSE)",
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
        "trailing subordinate clause",
        f"{_CLAUSE} COMMA? (SUBCLAUSE:trailing)",
        use_template("{0}，{1}"),
    ),
    Rule("fronted subordinate clause", f"{_CLAUSE} COMMA? (SUBCLAUSE)", _front_subordinate_clause),
    Rule("resulting participle", "(CLAUSE) COMMA (VP:gerund)", use_template("{0}，{1}")),
)
