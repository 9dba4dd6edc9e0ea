import json
from uuid import NAMESPACE_URL, uuid5

from tests.auth.factories import build_headers

EARLIER = "2020-01-01T08:00:00.000Z"
LATER = "2020-01-01T08:00:00.001Z"
PLAN_ID = "00000000-0000-4000-8000-000000000001"


def post_sync(client, token, since=None, **changes):
    # json.dumps escapes an unpaired surrogate as JSON.stringify does; httpx cannot encode one.
    body = json.dumps({"since": since, "changes": changes})
    headers = {**build_headers(token), "Content-Type": "application/json"}
    return client.post("/sync", content=body, headers=headers)


def build_favourite(headword="router", **overrides):
    return {
        "id": str(uuid5(NAMESPACE_URL, headword)),
        "entryId": f"networks:{headword}",
        "headword": headword,
        "sentence": None,
        "createdAt": EARLIER,
        "deleted": False,
        "updatedAt": EARLIER,
        **overrides,
    }


def build_plan(**overrides):
    return {
        "id": PLAN_ID,
        "bookId": "networks",
        "newPerDay": 20,
        "reminderTime": "20:30",
        "startDate": "2020-01-01",
        "status": "active",
        "deleted": False,
        "updatedAt": EARLIER,
        **overrides,
    }


def build_card(headword="router", **overrides):
    return {
        "planId": PLAN_ID,
        "headword": headword,
        "entryId": f"networks:{headword}",
        "stage": 1,
        "nextDue": "2027-03-02",
        "lapses": 0,
        "lastGrade": "know",
        "addedAt": None,
        "updatedAt": EARLIER,
        **overrides,
    }
