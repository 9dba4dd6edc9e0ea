"""Schemathesis sends valid and invalid requests, generated from OpenAPI, to every route."""

import os

import hypothesis
import pytest
import schemathesis

from gewu.api.dependencies import get_inference_client
from gewu.app import create_api
from gewu.errors import ServiceUnavailableError
from tests.auth.factories import build_headers, create_token
from tests.factories import create_entry

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "20"))

schema = schemathesis.openapi.from_dict(create_api().openapi())


class UnavailableInferenceClient:
    """The engines have their own tests, and take too long to load for each route here."""

    async def run_job(self, job, request):
        raise ServiceUnavailableError

    async def get_engine_names(self):
        return {}


@pytest.fixture
def send_case(app, session):
    app.dependency_overrides[get_inference_client] = UnavailableInferenceClient
    create_entry(session, "router")
    headers = build_headers(create_token(session))
    return lambda case: case.call(app=app, headers=headers)


@schema.parametrize()
@hypothesis.settings(
    max_examples=EXAMPLE_COUNT,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_no_request_causes_an_internal_error(case, send_case):
    assert send_case(case).status_code != 500
