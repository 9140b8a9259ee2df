import io
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

from reportlab.graphics.barcode.qr import QrCode
from reportlab.lib.units import mm
from reportlab.lib.utils import simpleSplit
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFError, TTFont
from reportlab.pdfgen.canvas import Canvas

from roadcase.backoffice.errors import BackOfficeError
from roadcase.backoffice.labels.sheets import LabelSheet

DEFAULT_FONT_FILE = "Vera.ttf"  # Ships with reportlab.
PADDING = 1.5 * mm
MAX_QR_WIDTH_SHARE = 0.45
QR_ERROR_CORRECTION = "M"
NAME_SIZE_PER_QR_SIZE = 0.11
CODE_SIZE_PER_NAME_SIZE = 1.25
MIN_CODE_FONT_SIZE = 5.0
LINE_SPACING = 1.2
MAX_NAME_LINE_COUNT = 3
ELLIPSIS = "\N{HORIZONTAL ELLIPSIS}"


@dataclass(frozen=True)
class Label:
    name: str
    code: str


def load_font(font_path: Path | None) -> TTFont:
    font_file = str(font_path or DEFAULT_FONT_FILE)
    try:
        font = TTFont(font_file, font_file)
    except TTFError as error:
        raise BackOfficeError(f"{font_file} is not a usable TrueType font.") from error
    registerFont(font)
    return font


def find_missing_characters(font: TTFont, labels: Iterable[Label]) -> list[str]:
    characters = {character for label in labels for character in label.name + label.code}
    return sorted(c for c in characters if not c.isspace() and ord(c) not in font.face.charToGlyph)


def render_labels(
    labels: Iterable[Label], sheet: LabelSheet, font: TTFont, skip_count: int = 0
) -> bytes:
    """Draw `labels` as a PDF, leaving the first `skip_count` positions empty."""
    buffer = io.BytesIO()
    canvas = Canvas(buffer, pagesize=sheet.page_size)
    canvas.setTitle("Roadcase labels")
    canvas.setViewerPreference("PrintScaling", "None")
    for position, label in enumerate(labels, start=skip_count):
        index = position % sheet.label_count
        canvas.saveState()
        canvas.translate(*sheet.get_label_origin(index))
        draw_label(canvas, label, sheet, font)
        canvas.restoreState()
        if index == sheet.label_count - 1:
            canvas.showPage()
    canvas.save()
    return buffer.getvalue()


def draw_label(canvas: Canvas, label: Label, sheet: LabelSheet, font: TTFont) -> None:
    # The size includes the quiet zone, which also separates the code from the text.
    qr_size = min(sheet.label_height - PADDING, sheet.label_width * MAX_QR_WIDTH_SHARE)
    qr_code = QrCode(label.code, width=qr_size, height=qr_size, qrLevel=QR_ERROR_CORRECTION)
    qr_code.drawOn(canvas, PADDING / 2, (sheet.label_height - qr_size) / 2)

    text_left = qr_size + PADDING / 2
    text_width = sheet.label_width - text_left - 2 * PADDING
    name_size = qr_size * NAME_SIZE_PER_QR_SIZE
    fitting_code_size = text_width / max(font.stringWidth(label.code, 1), 1)
    code_size = max(MIN_CODE_FONT_SIZE, min(name_size * CODE_SIZE_PER_NAME_SIZE, fitting_code_size))
    lines = [(line, name_size) for line in wrap_name(label.name, font, name_size, text_width)]
    lines.append((label.code, code_size))

    gap = name_size / 2
    text_height = sum(size * LINE_SPACING for _, size in lines) + gap
    top = (sheet.label_height + text_height) / 2
    for index, (text, size) in enumerate(lines):
        if index == len(lines) - 1:
            top -= gap
        canvas.setFont(font.fontName, size)
        canvas.drawString(text_left, top - size, truncate_text(text, font, size, text_width))
        top -= size * LINE_SPACING


def wrap_name(name: str, font: TTFont, size: float, width: float) -> list[str]:
    lines: list[str] = simpleSplit(name, font.fontName, size, width)
    last_index = MAX_NAME_LINE_COUNT - 1
    if len(lines) <= MAX_NAME_LINE_COUNT:
        return lines
    return [*lines[:last_index], " ".join(lines[last_index:])]


def truncate_text(text: str, font: TTFont, size: float, width: float) -> str:
    if round(font.stringWidth(text, size) - width, 3) <= 0:
        return text
    while text and font.stringWidth(text + ELLIPSIS, size) > width:
        text = text[:-1]
    return text.rstrip() + ELLIPSIS
