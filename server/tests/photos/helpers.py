import io
from datetime import UTC, datetime
from uuid import uuid4

from PIL import Image

from roadcase.enums import IncidentCategory
from roadcase.models import IncidentRow


def encode_image(image_format="JPEG", size=(40, 20), mode="RGB", **options):
    output = io.BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def add_incident(company, user, **fields):
    defaults = {
        "category": IncidentCategory.DAMAGE,
        "description": "The lens is cracked.",
        "photo_ids": [uuid4()],
        "at": datetime.now(UTC),
    }
    return company.add_row(IncidentRow, created_by=user.id, **defaults | fields)


def upload_photo(client, headers, incident, content=None, *, photo_id=None, filename="photo.jpg"):
    return client.post(
        "/photos",
        data={"id": str(photo_id or incident.photo_ids[0]), "incidentId": str(incident.id)},
        files={"file": (filename, encode_image() if content is None else content, "image/jpeg")},
        headers=headers,
    )
