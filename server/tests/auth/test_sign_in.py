from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from fastapi.testclient import TestClient
from passlib.hash import pbkdf2_sha256

from gewu.app import create_app
from gewu.auth.dependencies import get_current_time
from gewu.auth.models import SignInCode
from gewu.database import open_session
from tests.auth.factories import EMAIL

WRONG_CODE = "wrong!"


def request_code(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def set_clock_ahead(client, **duration):
    now = datetime.now(UTC) + timedelta(**duration)
    client.app.dependency_overrides[get_current_time] = lambda: now


def submit_twenty_wrong_codes(client):
    for minutes in (0, 2, 4, 6):
        set_clock_ahead(client, minutes=minutes)
        request_code(client)
        for _ in range(5):
            verify_code(client, WRONG_CODE)


def test_the_mailed_code_signs_in(client, mailbox):
    request_code(client)

    response = verify_code(client, mailbox.get_latest_code())

    assert response.json()["user"]["email"] == EMAIL


def test_the_message_is_bilingual(client, mailbox):
    request_code(client)

    [message] = mailbox.messages
    assert "登录验证码" in message.get_content()
    assert "sign-in code" in message.get_content()


def test_an_address_is_trimmed_and_lowercased(client, mailbox):
    request_code(client, " Ada@Example.COM ")

    assert verify_code(client, mailbox.get_latest_code(), "ada@example.com").status_code == 200


@pytest.mark.parametrize("email", ["", "ada", "ada@", "a@example.com\r\nBcc: b@example.com", "\0"])
def test_a_malformed_address_gets_422(client, email):
    assert request_code(client, email).status_code == 422


def test_a_second_device_signs_in_to_the_same_account_at_once(client, mailbox):
    request_code(client)
    first = verify_code(client, mailbox.get_latest_code())

    request_code(client)
    second = verify_code(client, mailbox.get_latest_code())

    assert second.json()["user"] == first.json()["user"]


def test_the_stored_hash_cannot_be_checked_without_the_secret(client, mailbox, session):
    request_code(client)

    code_hash = session.get(SignInCode, EMAIL).code_hash

    assert not pbkdf2_sha256.verify(mailbox.get_latest_code(), code_hash)


def test_a_wrong_code_and_an_unknown_address_get_the_same_401(client):
    request_code(client)

    wrong = verify_code(client, WRONG_CODE)
    unknown = verify_code(client, WRONG_CODE, "unknown@example.com")

    assert (wrong.status_code, wrong.json()) == (401, unknown.json())


def test_a_code_works_once(client, mailbox):
    request_code(client)
    verify_code(client, mailbox.get_latest_code())

    assert verify_code(client, mailbox.get_latest_code()).status_code == 401


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 401)])
def test_a_code_expires_after_ten_minutes(client, mailbox, minutes, expected_status):
    request_code(client)
    set_clock_ahead(client, minutes=minutes)

    assert verify_code(client, mailbox.get_latest_code()).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_a_code_allows_five_attempts(client, mailbox, failure_count, expected_status):
    request_code(client)
    for _ in range(failure_count):
        verify_code(client, WRONG_CODE)

    assert verify_code(client, mailbox.get_latest_code()).status_code == expected_status


def test_concurrent_attempts_are_counted_atomically(committing_settings, monkeypatch):
    comparisons = []
    monkeypatch.setattr(pbkdf2_sha256, "verify", lambda *arguments: comparisons.append(arguments))
    with TestClient(create_app(committing_settings)) as client, ThreadPoolExecutor(12) as pool:
        request_code(client)
        list(pool.map(lambda _: verify_code(client, WRONG_CODE), range(12)))

    with open_session(committing_settings) as session:
        assert session.get(SignInCode, EMAIL).attempt_count == len(comparisons) == 5


@pytest.mark.parametrize(("seconds", "expected_status"), [(0, 429), (60, 204)])
def test_a_resend_waits_sixty_seconds(client, seconds, expected_status):
    request_code(client)
    set_clock_ahead(client, seconds=seconds)

    assert request_code(client).status_code == expected_status


def test_twenty_failures_lock_the_address(client):
    submit_twenty_wrong_codes(client)
    set_clock_ahead(client, hours=23)

    assert request_code(client).json()["code"] == "too_many_failures"


def test_a_locked_address_signs_in_the_next_day(client, mailbox):
    submit_twenty_wrong_codes(client)
    set_clock_ahead(client, hours=24)
    request_code(client)

    assert verify_code(client, mailbox.get_latest_code()).status_code == 200


def test_an_unused_address_is_deleted_after_its_failure_window(client, session):
    request_code(client)
    set_clock_ahead(client, hours=25)

    request_code(client, "grace@example.com")

    assert session.get(SignInCode, EMAIL) is None


def test_smtp_being_down_gives_503(client, closed_port):
    client.app.state.auth_settings.smtp_port = closed_port

    response = request_code(client)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_a_failed_send_does_not_start_the_resend_interval(client, mailbox):
    mailbox.recipient_reply = "451 Try again later"
    assert request_code(client).status_code == 503
    mailbox.recipient_reply = "250 OK"

    assert request_code(client).status_code == 204


def test_a_refused_recipient_gets_address_refused(client, mailbox):
    mailbox.recipient_reply = "550 No such user"

    assert request_code(client).json()["code"] == "address_refused"


def test_nothing_is_sent_to_a_server_that_lacks_the_required_starttls(client, mailbox):
    client.app.state.auth_settings.smtp_security = "starttls"

    assert (request_code(client).status_code, mailbox.messages) == (503, [])
