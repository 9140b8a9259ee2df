from pathlib import Path
from typing import Annotated

import typer

from roadcase.backoffice.errors import BackOfficeError, format_count, format_list
from roadcase.backoffice.labels.selection import (
    DEFAULT_CODE_PREFIX,
    ItemFilter,
    assign_codes,
    select_items,
)
from roadcase.backoffice.labels.sheets import LABEL_SHEETS, SheetName
from roadcase.cli.database import CompanyOption, begin_company_scope
from roadcase.cli.options import EventOption
from roadcase.cli.output import print_warning, track_on_terminal

app = typer.Typer(help="Print QR labels.")


@app.command("generate")
def run_generate(
    output: Annotated[Path, typer.Option(help="The PDF to write.")] = Path("labels.pdf"),
    sheet: Annotated[
        SheetName, typer.Option(help="Paper size and labels per sheet.", case_sensitive=False)
    ] = SheetName.A4_21,
    skip: Annotated[int, typer.Option(min=0, help="Labels already used on the first sheet.")] = 0,
    category: Annotated[str | None, typer.Option(help="Only this category.")] = None,
    event: EventOption = None,
    code: Annotated[list[str] | None, typer.Option(help="Only this item. Repeatable.")] = None,
    should_assign_codes: Annotated[
        bool, typer.Option("--assign-codes", help="First give a QR code to items without one.")
    ] = False,
    is_only_new: Annotated[
        bool, typer.Option("--only-new", help="With --assign-codes, label only those items.")
    ] = False,
    prefix: Annotated[str, typer.Option(help="The start of new codes.")] = DEFAULT_CODE_PREFIX,
    font: Annotated[Path | None, typer.Option(help="A TrueType font for other scripts.")] = None,
    company: CompanyOption = None,
) -> None:
    """Write a PDF of labels, each with a QR code, the item's name and the code as text."""
    # A module-level import would load reportlab's renderer and Pillow for every other command.
    from roadcase.backoffice.labels import pdf

    label_sheet, label_font = LABEL_SHEETS[sheet], pdf.load_font(font)
    if skip >= label_sheet.label_count:
        raise BackOfficeError(f"--skip must be below the sheet's {label_sheet.label_count} labels.")
    if is_only_new and not should_assign_codes:
        raise BackOfficeError("--only-new needs --assign-codes.")
    item_filter = ItemFilter(category, event, code or ())
    with begin_company_scope(company) as scope:
        new_items = assign_codes(scope, item_filter, prefix) if should_assign_codes else []
        items = new_items if is_only_new else select_items(scope, item_filter)
        labels = [pdf.Label(item.name, item.qr_code) for item in items if item.qr_code]
        if not labels:
            hint = " with a QR code. Add --assign-codes" if items else ""
            raise BackOfficeError(f"There is no item to label{hint}.")
        # An unwritable path fails here, before the new codes are committed.
        output.open("ab").close()
    tracked_labels = track_on_terminal(labels, "Drawing")
    output.write_bytes(pdf.render_labels(tracked_labels, label_sheet, label_font, skip))

    if uncoded_count := len(items) - len(labels):
        skipped = format_count(uncoded_count, "item")
        print_warning(f"Skipped {skipped} without a QR code. --assign-codes gives each one.")
    if characters := pdf.find_missing_characters(label_font, labels):
        print_warning(f"The font lacks {format_list(characters)}. Choose another with --font.")
    if new_items:
        typer.echo(f"Gave a code to {format_count(len(new_items), 'item')}.")
    typer.echo(f"Wrote {format_count(len(labels), 'label')} to {output}. Print at 100 % scale.")
