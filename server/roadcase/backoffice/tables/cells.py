"""Parsers for the text of one cell or command-line argument."""

import re
import unicodedata
from enum import StrEnum
from typing import TypeVar

from email_validator import EmailNotValidError, validate_email

from roadcase.backoffice.errors import BackOfficeError
from roadcase.wire import MAX_CATEGORY_LENGTH, MAX_NAME_LENGTH

MAX_LONG_TEXT_LENGTH = 1_000
MAX_LATITUDE = 90
MAX_LONGITUDE = 180
CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f\ud800-\udfff]")
QUANTITY = re.compile(  # 24, 24.0, 2.4E+01, 24x
    r"(\d{1,6}(?:[.,]0{1,2})?|\d(?:\.\d+)?e\+0?[0-5])\s*[x\N{MULTIPLICATION SIGN}]?", re.IGNORECASE
)
DECIMAL_NUMBER = re.compile(r"[-+]?\d*\.?\d+(e[-+]?\d+)?", re.IGNORECASE)
PLAIN_PUNCTUATION = str.maketrans("\u2018\u2019\u201c\u201d\u2013\u2014", "''\"\"--")
EMAIL_SEPARATOR = re.compile(r"[\s,;|]+")

Choice = TypeVar("Choice", bound=StrEnum)


class CellValueError(BackOfficeError):
    """An invalid or ambiguous value. The message names the value and the cause."""


def normalize_text(text: str) -> str:
    """Compose accents and collapse whitespace, so that text that looks equal is equal."""
    return " ".join(unicodedata.normalize("NFC", text).split())


def get_match_key(text: str) -> str:
    """Ignore letter case, and the punctuation that autocorrect changes."""
    return normalize_text(text).casefold().translate(PLAIN_PUNCTUATION)


def parse_text(text: str, max_length: int) -> str:
    normalized_text = normalize_text(text)
    if not normalized_text:
        raise CellValueError("the text is empty.")
    if len(normalized_text) > max_length:
        raise CellValueError(f"{text[:30]!r}... is longer than {max_length:,} characters.")
    if CONTROL_CHARACTER.search(normalized_text):
        raise CellValueError(f"{text!r} holds a control character.")
    return normalized_text


def parse_name(text: str) -> str:
    return parse_text(text, MAX_NAME_LENGTH)


def parse_category(text: str) -> str:
    return parse_text(text, MAX_CATEGORY_LENGTH)


def parse_long_text(text: str) -> str:
    return parse_text(text, MAX_LONG_TEXT_LENGTH)


def parse_email(text: str) -> str:
    try:
        return validate_email(text.strip(), check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise CellValueError(f"{text!r} is not an email address. {error}") from error


def split_emails(text: str) -> list[str]:
    return [email for email in EMAIL_SEPARATOR.split(text) if email]


def parse_choice(choices: type[Choice], text: str) -> Choice:
    try:
        return choices(re.sub(r"[\s-]+", "_", text.lower()))
    except ValueError as error:
        raise CellValueError(f"{text!r} is not one of: {', '.join(choices)}.") from error


def parse_quantity(text: str) -> int:
    # Three zeros after the mark are excluded: 1.000 is a thousand in many locales.
    match = QUANTITY.fullmatch(text)
    quantity = float(match[1].replace(",", ".")) if match else None
    if quantity is None or not quantity.is_integer():
        raise CellValueError(f"{text!r} is not a whole number such as 24.")
    return int(quantity)


def parse_latitude(text: str) -> float:
    return parse_degrees(text, MAX_LATITUDE)


def parse_longitude(text: str) -> float:
    return parse_degrees(text, MAX_LONGITUDE)


def parse_degrees(text: str, max_degrees: int) -> float:
    # No coordinate reaches 1,000, so a comma is always a decimal mark.
    number = text.replace(",", ".").replace("\N{MINUS SIGN}", "-").removesuffix("°")
    if not DECIMAL_NUMBER.fullmatch(number) or abs(float(number)) > max_degrees:
        raise CellValueError(f"{text!r} is not a number from -{max_degrees} to {max_degrees}.")
    return float(number)
