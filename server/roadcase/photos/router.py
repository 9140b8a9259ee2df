from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Path, Response

from roadcase.auth.dependencies import CurrentUser
from roadcase.database import EngineDep, open_session
from roadcase.errors import describe_errors
from roadcase.photos.schemas import PhotoResponse, PhotoUpload
from roadcase.photos.service import find_photo_path, store_photo
from roadcase.settings import SettingsDep

router = APIRouter(prefix="/photos", tags=["photos"], responses=describe_errors(401, 404))

JPEG_MEDIA_TYPE = "image/jpeg"
# A stored photo never changes, and no shared cache may hold it.
CACHE_HEADERS = {"Cache-Control": "private, max-age=31536000, immutable"}


@router.post("", responses=describe_errors(403, 409))
def upload_photo(
    upload: Annotated[PhotoUpload, File()],
    user: CurrentUser,
    engine: EngineDep,
    settings: SettingsDep,
) -> PhotoResponse:
    """Stores one photo of an accepted incident, without its metadata. Safe to repeat."""
    with open_session(engine) as session:
        store_photo(session, settings.photo_directory, user, upload)
    return PhotoResponse(id=upload.id, uri=f"{router.prefix}/{upload.id}")


@router.get("/{id}", response_class=Response, responses={200: {"content": {JPEG_MEDIA_TYPE: {}}}})
def download_photo(
    photo_id: Annotated[UUID, Path(alias="id")],
    user: CurrentUser,
    engine: EngineDep,
    settings: SettingsDep,
) -> Response:
    with open_session(engine) as session, session.begin():
        path = find_photo_path(session, settings.photo_directory, user.company_id, photo_id)
    return Response(path.read_bytes(), media_type=JPEG_MEDIA_TYPE, headers=CACHE_HEADERS)
