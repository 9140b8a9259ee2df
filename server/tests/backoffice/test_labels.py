import pypdfium2
import pytest
import zxingcpp

from roadcase.backoffice.labels.sheets import LABEL_SHEETS, SheetName

RENDER_SCALE = 3


@pytest.fixture
def pdf_path(tmp_path):
    return tmp_path / "labels.pdf"


@pytest.fixture
def generate_labels(office, pdf_path):
    return lambda *options: office.run_command("labels", "generate", "--output", pdf_path, *options)


def decode_pages(path):
    return [
        sorted(code.text for code in zxingcpp.read_barcodes(page.render(RENDER_SCALE).to_pil()))
        for page in pypdfium2.PdfDocument(path)
    ]


@pytest.mark.parametrize("sheet", SheetName)
def test_labels_decode_on_every_sheet(company, generate_labels, pdf_path, sheet):
    codes = ["004170", "Bühne-1", "https://gear.example/q/Ab7k"]
    for code in codes:
        company.add_item(qr_code=code)

    generate_labels("--sheet", sheet)

    assert decode_pages(pdf_path) == [codes]


def test_label_shows_name_and_code_within_its_bounds(company, generate_labels, pdf_path):
    company.add_item(name="Café lights " + "with a very long description " * 6, qr_code="L1")
    sheet = LABEL_SHEETS[SheetName.LETTER_30]
    left, bottom = sheet.get_label_origin(0)

    generate_labels("--sheet", SheetName.LETTER_30)

    page_text = pypdfium2.PdfDocument(pdf_path)[0].get_textpage()
    text = page_text.get_text_bounded(
        left, bottom, left + sheet.label_width, bottom + sheet.label_height
    )
    assert text.startswith("Café lights")
    assert text.split()[-1] == "L1"
    assert text.split() == page_text.get_text_bounded().split()


def test_skipped_positions_move_labels_to_the_next_page(company, generate_labels, pdf_path):
    company.add_item(qr_code="A")
    company.add_item(qr_code="B")

    generate_labels("--skip", 20)

    assert decode_pages(pdf_path) == [["A"], ["B"]]


def test_assigned_codes_are_unused_and_reach_phones(company, phone, generate_labels, pdf_path):
    company.add_item(qr_code="rc00001")
    item = company.add_item()

    generate_labels("--assign-codes", "--only-new")

    assert decode_pages(pdf_path) == [["RC00002"]]
    assert phone.pull_record("items", item)["qrCode"] == "RC00002"


def test_unwritable_output_assigns_no_code(office, company, phone, tmp_path):
    item = company.add_item()

    office.run_refused_command(
        "labels", "generate", "--assign-codes", "--output", tmp_path / "a" / "b.pdf"
    )

    assert phone.pull_record("items", item)["qrCode"] is None


def test_item_without_code_gives_warning(company, generate_labels):
    company.add_item(qr_code="A")
    company.add_item()

    assert "Skipped 1 item without a QR code" in generate_labels().stderr


def test_missing_glyph_gives_warning(company, generate_labels):
    company.add_item(name="Лампа", qr_code="A")

    assert "The font lacks Л" in generate_labels().stderr


@pytest.mark.parametrize("options", [["--category", "audio"], ["--code", "a"], ["--event", "E1"]])
def test_filter_selects_the_items(company, generate_labels, pdf_path, options):
    company.add_event([company.add_item(category="Audio", qr_code="A")], reference="E1")
    company.add_item(qr_code="B")

    generate_labels(*options)

    assert decode_pages(pdf_path) == [["A"]]
