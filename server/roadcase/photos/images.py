"""Validates an uploaded image and re-encodes it without its metadata."""

import io
import threading
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps

from roadcase.errors import ApiError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 25_000_000
MAX_STORED_EDGE_PIXELS = 2048
JPEG_QUALITY = 85

# Converting the largest image takes about 300 MB, so a worker converts one at a time.
_conversion_lock = threading.Lock()


def _encode_without_metadata(image: Image.Image) -> bytes:
    orientation = image.getexif().get(ExifTags.Base.Orientation)
    image.thumbnail((MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS))
    pixels = image.convert("RGBA")
    # A new image inherits no EXIF, XMP or comment from the source.
    flattened = Image.new("RGB", pixels.size, "white")
    flattened.paste(pixels, mask=pixels)
    # Transposing the source would serialise all of its EXIF, which fails if any tag is corrupt.
    if isinstance(orientation, int):
        flattened.getexif()[ExifTags.Base.Orientation] = orientation
    output = io.BytesIO()
    ImageOps.exif_transpose(flattened).save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def convert_to_jpeg(source: BinaryIO) -> bytes:
    """Return `source` as an upright, downscaled JPEG that holds pixels and no metadata.

    Raises an `ApiError`: 413 above `MAX_PIXEL_COUNT`, 422 if it is not a complete image.
    """
    too_many_pixels = ApiError(413, "photo_too_large", f"file exceeds {MAX_PIXEL_COUNT} pixels.")
    try:
        with _conversion_lock, Image.open(source, formats=ACCEPTED_FORMATS) as image:
            # `open` reads only the header, so this check precedes any decoding.
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise too_many_pixels
            return _encode_without_metadata(image)
    except Image.DecompressionBombError as error:
        raise too_many_pixels from error
    # Pillow's decoders report a malformed file with any of these types.
    except (IndexError, OSError, SyntaxError, ValueError) as error:
        message = "file is not a complete JPEG, PNG or WebP image."
        raise ApiError(422, "invalid_image", message) from error
