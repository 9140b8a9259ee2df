from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from roadcase.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 30


class Mailer(Protocol):
    async def send_message(self, message: EmailMessage) -> None: ...


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        message["From"] = str(settings.sender)
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=settings.sender.email.rpartition("@")[2])
        await aiosmtplib.send(
            message,
            hostname=settings.host,
            port=settings.port,
            username=settings.username,
            password=settings.password.get_secret_value() if settings.password else None,
            use_tls=settings.security == "tls",
            start_tls=settings.security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
