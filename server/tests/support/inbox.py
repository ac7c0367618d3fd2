import email
import email.policy
import re

import pytest
from aiosmtpd.controller import Controller

from tests.support.network import LOOPBACK_HOST, find_free_port


class Inbox:
    """An aiosmtpd handler that stores the messages that it receives."""

    def __init__(self):
        self.reset_state()

    def reset_state(self):
        self.messages = []
        self.smtp_reply = "250 OK"

    async def handle_DATA(self, _server, _smtp_session, envelope):  # noqa: N802 (aiosmtpd's name)
        if self.smtp_reply.startswith("250"):
            message = email.message_from_bytes(envelope.content, policy=email.policy.default)
            self.messages.append((envelope.rcpt_tos, message))
        return self.smtp_reply

    def list_messages(self, recipient):
        return [message for recipients, message in self.messages if recipient in recipients]

    def get_sign_in_code(self, recipient):
        text = self.list_messages(recipient)[-1].get_body("plain").get_content()
        return re.search(r"\b\d{6}\b", text).group()


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(Inbox(), LOOPBACK_HOST, find_free_port(), ready_timeout=30)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def inbox(smtp_server):
    smtp_server.handler.reset_state()
    return smtp_server.handler
