import io

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageFile

from roadcase.errors import ApiError
from roadcase.photos.images import ACCEPTED_FORMATS, convert_to_jpeg
from tests.photos.helpers import encode_image

ROTATED_90_DEGREES = 6


def convert_and_open(content):
    return Image.open(io.BytesIO(convert_to_jpeg(io.BytesIO(content))))


def build_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_90_DEGREES
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 26.0, 55.0)}
    return exif


@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
def test_conversion_strips_location(image_format):
    content = encode_image(image_format, (40, 20), exif=build_exif())
    assert Image.open(io.BytesIO(content)).getexif().get_ifd(ExifTags.IFD.GPSInfo)

    assert dict(convert_and_open(content).getexif()) == {}


@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
def test_conversion_gives_upright_jpeg(image_format):
    image = convert_and_open(encode_image(image_format, (40, 20), exif=build_exif()))

    assert (image.format, image.size) == ("JPEG", (20, 40))


def test_conversion_drops_comments_xmp_and_trailing_data():
    content = encode_image(comment="MARKER", xmp=b"<x>MARKER</x>") + b"MARKER"

    assert b"MARKER" not in convert_to_jpeg(io.BytesIO(content))


def test_conversion_downscales_large_photo():
    assert convert_and_open(encode_image(size=(4096, 1024))).size == (2048, 512)


@pytest.mark.parametrize("mode", ["1", "L", "P", "RGBA", "I;16"])
def test_conversion_accepts_every_png_mode(mode):
    assert convert_and_open(encode_image("PNG", (5000, 20), mode)).mode == "RGB"


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"<svg xmlns='http://www.w3.org/2000/svg'/>",
        encode_image("GIF"),
        encode_image(size=(400, 400))[:-500],
    ],
    ids=["empty", "SVG", "GIF", "truncated JPEG"],
)
def test_conversion_refuses_other_content(content):
    with pytest.raises(ApiError, match="not a complete"):
        convert_to_jpeg(io.BytesIO(content))


@pytest.mark.parametrize("edge_pixels", [5001, 14000])
def test_decompression_bomb_is_refused_before_decoding(monkeypatch, edge_pixels):
    content = encode_image("PNG", (edge_pixels, edge_pixels), "1", compress_level=1)
    monkeypatch.setattr(ImageFile.ImageFile, "load", lambda _self: pytest.fail("decoded"))

    with pytest.raises(ApiError, match="pixels"):
        convert_to_jpeg(io.BytesIO(content))


@pytest.mark.filterwarnings("ignore::UserWarning", "ignore::PIL.Image.DecompressionBombWarning")
@settings(derandomize=True, deadline=None, max_examples=300)
@given(
    st.sampled_from(ACCEPTED_FORMATS),
    st.dictionaries(st.integers(0, 300), st.integers(0, 255), max_size=3),
)
def test_corrupted_image_is_converted_or_refused(image_format, replacements):
    content = bytearray(encode_image(image_format, exif=build_exif()))
    for index, value in replacements.items():
        content[index % len(content)] = value

    try:
        outcome = convert_and_open(content).format
    except ApiError as error:
        outcome = error.status_code

    assert outcome in {"JPEG", 413, 422}
