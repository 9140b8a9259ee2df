"""Stand-ins for the SMTP mailer."""

import hashlib
import re
from email.message import EmailMessage
from pathlib import Path

from roadcase.auth.sign_in_codes import CODE_DIGIT_COUNT
from roadcase.photos.storage import write_atomically


def extract_code(message: EmailMessage) -> str:
    (code,) = re.findall(rf"\b\d{{{CODE_DIGIT_COUNT}}}\b", message.get_content())
    return str(code)


class ConsoleMailer:
    async def send_message(self, message: EmailMessage) -> None:
        print(f"\nMail to {message['To']}: {message.get_content()}", flush=True)


class DirectoryMailer:
    """Keeps each recipient's latest code in a file, where every worker can read it."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    async def send_message(self, message: EmailMessage) -> None:
        write_atomically(self._build_path(message["To"]), extract_code(message).encode())

    def read_code(self, email: str) -> str | None:
        path = self._build_path(email)
        return path.read_text() if path.exists() else None

    def _build_path(self, email: str) -> Path:
        return self._directory / hashlib.sha256(email.strip().lower().encode()).hexdigest()
