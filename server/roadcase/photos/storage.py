import os
import secrets
from pathlib import Path
from uuid import UUID


def build_photo_path(photo_directory: Path, company_id: UUID, photo_id: UUID) -> Path:
    return photo_directory / company_id.hex / f"{photo_id.hex}.jpg"


def write_atomically(path: Path, content: bytes) -> None:
    """Write `content` to disk so that `path` never holds a partial file."""
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_name(f"{secrets.token_hex(16)}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
