from pathlib import Path
from uuid import UUID

from fastapi import UploadFile
from sqlmodel import Session

from roadcase.auth.tokens import Caller
from roadcase.errors import ApiError
from roadcase.models import IncidentRow, PhotoRow
from roadcase.photos.images import convert_to_jpeg
from roadcase.photos.schemas import MAX_PHOTO_BYTES, PhotoUpload
from roadcase.photos.storage import build_photo_path, write_atomically
from roadcase.versioning import REQUEST_LOCK_TIMEOUT_MS, begin_write


def _check_incident(session: Session, user: Caller, upload: PhotoUpload) -> None:
    incident = session.get(IncidentRow, upload.incident_id)
    if incident is None or incident.company_id != user.company_id:
        raise ApiError(404, "unknown_incident", f"Incident {upload.incident_id} does not exist.")
    if incident.created_by != user.id:
        raise ApiError(403, "not_permitted", "Only the author of an incident uploads its photos.")
    if upload.id not in incident.photo_ids:
        raise ApiError(422, "unknown_photo", f"id {upload.id} is not in the incident's photoIds.")


def _is_already_stored(session: Session, upload: PhotoUpload) -> bool:
    photo = session.get(PhotoRow, upload.id)
    if photo is not None and photo.incident_id != upload.incident_id:
        raise ApiError(409, "photo_id_in_use", f"id {upload.id} belongs to another incident.")
    return photo is not None


def _convert_upload(file: UploadFile) -> bytes:
    if file.size is not None and file.size > MAX_PHOTO_BYTES:
        raise ApiError(413, "photo_too_large", f"file exceeds {MAX_PHOTO_BYTES} bytes.")
    return convert_to_jpeg(file.file)


def store_photo(session: Session, photo_directory: Path, user: Caller, upload: PhotoUpload) -> None:
    """Store `upload` and stamp its incident, so that phones pull it. A repeat changes nothing."""
    _check_incident(session, user, upload)
    if _is_already_stored(session, upload):
        return
    # No connection is held while the image is decoded.
    session.rollback()
    # The file precedes its row, so that a pulled URI always resolves.
    path = build_photo_path(photo_directory, user.company_id, upload.id)
    write_atomically(path, _convert_upload(upload.file))

    write = begin_write(session, user.company_id, lock_timeout_ms=REQUEST_LOCK_TIMEOUT_MS)
    write.execute_sql(
        """
        INSERT INTO photos (id, company_id, incident_id, created_at)
        VALUES (:id, :company_id, :incident_id, :now) ON CONFLICT (id) DO NOTHING
        """,
        id=upload.id,
        incident_id=upload.incident_id,
    )
    write.execute_sql(
        "UPDATE incidents SET version = :version WHERE id = :id", id=upload.incident_id
    )
    session.commit()


def find_photo_path(
    session: Session, photo_directory: Path, company_id: UUID, photo_id: UUID
) -> Path:
    """Return the file of `photo_id`, or raise a 404 `ApiError` if `company_id` has none."""
    photo = session.get(PhotoRow, photo_id)
    path = build_photo_path(photo_directory, company_id, photo_id)
    if photo is None or photo.company_id != company_id or not path.is_file():
        raise ApiError(404, "unknown_photo", f"Photo {photo_id} does not exist.")
    return path
