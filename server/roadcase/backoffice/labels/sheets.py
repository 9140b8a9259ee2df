"""The geometry of label sheets, in PDF points. Each grid is centred on its page."""

from dataclasses import dataclass
from enum import StrEnum

from reportlab.lib.pagesizes import A4, LETTER
from reportlab.lib.units import inch, mm


class SheetName(StrEnum):
    A4_14 = "a4-14"
    A4_21 = "a4-21"
    A4_24 = "a4-24"
    LETTER_10 = "letter-10"
    LETTER_30 = "letter-30"


@dataclass(frozen=True)
class LabelSheet:
    page_size: tuple[float, float]
    column_count: int
    row_count: int
    label_width: float
    label_height: float
    column_gap: float

    @property
    def label_count(self) -> int:
        return self.column_count * self.row_count

    def get_label_origin(self, index: int) -> tuple[float, float]:
        """Return the bottom left corner of label `index`, counted by rows from the top left."""
        row_index, column_index = divmod(index, self.column_count)
        page_width, page_height = self.page_size
        column_pitch = self.label_width + self.column_gap
        left = (page_width - self.column_count * column_pitch + self.column_gap) / 2
        top = (page_height + self.row_count * self.label_height) / 2
        return left + column_index * column_pitch, top - (row_index + 1) * self.label_height


LABEL_SHEETS = {
    SheetName.A4_14: LabelSheet(A4, 2, 7, 99.1 * mm, 38.1 * mm, 2.5 * mm),
    SheetName.A4_21: LabelSheet(A4, 3, 7, 63.5 * mm, 38.1 * mm, 2.5 * mm),
    SheetName.A4_24: LabelSheet(A4, 3, 8, 63.5 * mm, 33.9 * mm, 2.5 * mm),
    SheetName.LETTER_10: LabelSheet(LETTER, 2, 5, 4 * inch, 2 * inch, 0.1875 * inch),
    SheetName.LETTER_30: LabelSheet(LETTER, 3, 10, 2.625 * inch, 1 * inch, 0.125 * inch),
}
