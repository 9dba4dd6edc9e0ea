from fastapi import Depends
from fastapi.testclient import TestClient

from gewu.api.rate_limits import RateLimit
from gewu.app import create_app


def send_requests(settings, request_count, address="client-a"):
    """Send requests to a new API instance whose route allows two an hour."""
    app = create_app(settings)
    app.add_api_route("/limited", lambda: None, dependencies=[Depends(RateLimit("test", "2/hour"))])
    with TestClient(app, client=(address, 50000)) as client:
        return [client.get("/limited") for _ in range(request_count)]


def test_requests_past_the_limit_get_429(settings):
    responses = send_requests(settings, 3)

    assert [response.status_code for response in responses] == [200, 200, 429]


def test_a_refusal_says_when_to_retry(settings):
    *_, refusal = send_requests(settings, 3)

    assert int(refusal.headers["Retry-After"]) > 0


def test_each_address_has_its_own_limit(settings):
    send_requests(settings, 3)

    [response] = send_requests(settings, 1, address="client-b")

    assert response.status_code == 200


def test_api_instances_share_the_count(settings):
    send_requests(settings, 2)

    [response] = send_requests(settings, 1)

    assert response.status_code == 429


def test_the_route_and_its_limit_work_with_redis_down(settings_without_redis):
    responses = send_requests(settings_without_redis, 3)

    assert [response.status_code for response in responses] == [200, 200, 429]
