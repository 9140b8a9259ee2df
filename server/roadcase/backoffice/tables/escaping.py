"""Keeps exported text as text in a spreadsheet, and restores it on import."""

import re

FORMULA_START = re.compile(r"'*[=+\-@\t\r]")
# Text that a spreadsheet converts to another number or to a date: 004170, 3034E10, 1.10, 3-14.
CONVERTED_TEXT = re.compile(r"0\d+|\d{12,}|\d+[eE]\d+|\d+([-/.,:]\d+)+", re.ASCII)
TEXT_CONSTANT = re.compile(r'="([^"]*)"')


def escape_text(text: str) -> str:
    if FORMULA_START.match(text):
        return f"'{text}"
    if CONVERTED_TEXT.fullmatch(text):
        return f'="{text}"'
    return text


def unescape_text(text: str) -> str:
    if text.startswith("'") and FORMULA_START.match(text):
        return text[1:]
    constant = TEXT_CONSTANT.fullmatch(text)
    return constant[1] if constant and constant[1] else text
