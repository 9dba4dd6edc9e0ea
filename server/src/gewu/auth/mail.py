"""Sends the sign-in code by SMTP."""

import asyncio
import logging
from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from gewu.auth.codes import CODE_LIFETIME
from gewu.auth.errors import AddressRefusedError, MailUnavailableError
from gewu.auth.settings import AuthSettings

logger = logging.getLogger(__name__)

# For the whole exchange, so that the error reaches the app within its 15 s timeout.
SMTP_TIMEOUT_SECONDS = 10
MIN_PERMANENT_REPLY_CODE = 500

SUBJECT_TEMPLATE = "{code} 是你的格物词典验证码 / is your Gewu code"
BODY_TEMPLATE = """\
你的格物词典登录验证码是：{code}

验证码 {minutes} 分钟内有效，请勿告诉他人。如果不是你本人操作，请忽略这封邮件。


Your Gewu sign-in code is: {code}

It is valid for {minutes} minutes. Do not share it. If you did not ask for it, ignore this message.
"""


async def send_code(settings: AuthSettings, email: str, code: str) -> None:
    try:
        async with asyncio.timeout(SMTP_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                _build_message(settings.smtp_sender, email, code),
                # Not read back from the To header, where an encoded word would be decoded.
                recipients=[email],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value(),
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        if _is_permanent_refusal(error):
            raise AddressRefusedError from error
        logger.error("Sending through SMTP_HOST=%s failed: %r", settings.smtp_host, error)
        raise MailUnavailableError from error


def _is_permanent_refusal(error: Exception) -> bool:
    return (
        isinstance(error, aiosmtplib.SMTPRecipientsRefused)
        and error.recipients[0].code >= MIN_PERMANENT_REPLY_CODE
    )


def _build_message(sender: str, email: str, code: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = email
    message["Subject"] = SUBJECT_TEMPLATE.format(code=code)
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    body = BODY_TEMPLATE.format(code=code, minutes=CODE_LIFETIME // timedelta(minutes=1))
    message.set_content(body, cte="quoted-printable")
    return message
