"""The email that carries a sign-in code, in each language of the app."""

import re
from email.message import EmailMessage

DEFAULT_LANGUAGE = "en"
# The subject and the body, by primary language subtag.
TEMPLATES = {
    "en": (
        "Your Roadcase code",
        "Your Roadcase code is {code}.\n\n"
        "It works once, within {minutes} minutes. Don't share it with anyone.\n"
        "If you didn't ask for a code, you can ignore this email.\n",
    ),
    "es": (
        "Tu código de Roadcase",
        "Tu código de Roadcase es {code}.\n\n"
        "Sirve una sola vez y vence en {minutes} minutos. No lo compartas con nadie.\n"
        "Si no pediste un código, puedes ignorar este correo.\n",
    ),
    "pt": (
        "Seu código do Roadcase",
        "Seu código do Roadcase é {code}.\n\n"
        "Ele vale uma única vez e expira em {minutes} minutos. Não o compartilhe com ninguém.\n"
        "Se você não pediu um código, pode ignorar este e-mail.\n",
    ),
}


def build_code_message(
    email: str, code: str, lifetime_minutes: int, accept_language: str
) -> EmailMessage:
    """Write the message in the first language of the `accept_language` header value."""
    language = re.split(r"[-,;]", accept_language.lower())[0]
    subject, body = TEMPLATES.get(language, TEMPLATES[DEFAULT_LANGUAGE])
    message = EmailMessage()
    message["To"] = email
    message["Subject"] = subject
    # Not every SMTP server accepts 8-bit content.
    message.set_content(body.format(code=code, minutes=lifetime_minutes), cte="quoted-printable")
    return message
