from typing import Annotated, Literal

from pydantic import Field

from gewu.schemas import Schema, TrimmedText

MAX_QUERY_LENGTH = 200
MAX_ID_LENGTH = 300
MAX_FIELD_COUNT = 100
MAX_CANDIDATE_COUNT = 50

Identifier = Annotated[str, TrimmedText(max_length=MAX_ID_LENGTH)]
# From the best match to the worst.
MatchKind = Literal["whole", "synonym", "prefix", "substring"]


class SuggestRequest(Schema):
    query: Annotated[str, TrimmedText(max_length=MAX_QUERY_LENGTH)]
    field_ids: list[Identifier] = Field(
        default=[], max_length=MAX_FIELD_COUNT, description="Empty means all fields."
    )


class RerankRequest(SuggestRequest):
    candidate_entry_ids: list[Identifier] = Field(default=[], max_length=MAX_CANDIDATE_COUNT)


class EntrySummary(Schema):
    entry_id: str
    dictionary_id: str
    field_id: str
    headword: str
    pos: str
    short_gloss: str


class Suggestion(EntrySummary):
    text: str = Field(description="The corrected query: `headword`, or a form or alias of it.")


class SuggestResponse(Schema):
    suggestions: list[Suggestion]


class RankedCandidate(EntrySummary):
    match_kind: MatchKind


class RerankResponse(Schema):
    candidates: list[RankedCandidate]
