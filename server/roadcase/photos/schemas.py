from uuid import UUID

from fastapi import UploadFile

from roadcase.wire import WireModel

MAX_PHOTO_BYTES = 10 * 1024 * 1024


class PhotoUpload(WireModel):
    """A JPEG, PNG or WebP `file` of up to 10 MB. `id` is one of the incident's `photoIds`."""

    id: UUID
    incident_id: UUID
    file: UploadFile


class PhotoResponse(WireModel):
    id: UUID
    uri: str
