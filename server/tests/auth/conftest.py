import email
import email.policy
import re

import pytest
from aiosmtpd.controller import Controller

from tests.fixtures.settings import reserve_closed_port


class Mailbox:
    """An aiosmtpd handler that keeps what it receives."""

    def __init__(self):
        self.messages = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802 (hook)
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (hook)
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"

    def get_latest_code(self):
        return re.search(r"\d{6}", self.messages[-1].get_content())[0]


@pytest.fixture(autouse=True)
def mailbox(monkeypatch):
    """A real SMTP server. It is autouse so that it starts before the API reads SMTP_PORT."""
    with reserve_closed_port() as port:
        monkeypatch.setenv("SMTP_PORT", str(port))
    controller = Controller(Mailbox(), hostname="127.0.0.1", port=port, server_hostname="localhost")
    controller.start()
    yield controller.handler
    controller.stop()
