import io
from uuid import uuid4

import pytest
from PIL import Image

from roadcase.photos.schemas import MAX_PHOTO_BYTES
from roadcase.photos.storage import build_photo_path
from tests.photos.helpers import add_incident, encode_image, upload_photo


@pytest.fixture
def author(company):
    return company.add_user()


@pytest.fixture
def headers(company, author):
    return company.build_headers(author)


@pytest.fixture
def incident(company, author):
    return add_incident(company, author)


def pull_changes(client, headers, since=0):
    return client.get("/sync/pull", params={"since": since}, headers=headers).json()


def test_colleague_pulls_and_downloads_uploaded_photo(client, company, headers, incident):
    colleague_headers = company.build_headers(company.add_user())
    cursor = pull_changes(client, colleague_headers)["cursor"]

    upload_photo(client, headers, incident)

    (pulled_incident,) = pull_changes(client, colleague_headers, cursor)["incidents"]
    (uri,) = pulled_incident["photoUris"]
    response = client.get(uri, headers=colleague_headers)
    assert response.headers["Content-Type"] == "image/jpeg"
    assert Image.open(io.BytesIO(response.content)).size == (40, 20)


def test_repeated_upload_changes_nothing(client, headers, incident):
    first_response = upload_photo(client, headers, incident)
    cursor = pull_changes(client, headers)["cursor"]

    second_response = upload_photo(client, headers, incident, encode_image(size=(8, 8)))

    assert (second_response.status_code, second_response.json()) == (200, first_response.json())
    assert pull_changes(client, headers, cursor)["incidents"] == []


def test_stored_name_ignores_uploaded_filename(client, settings, company, headers, incident):
    upload_photo(client, headers, incident, filename="../renamed.html")

    path = build_photo_path(settings.photo_directory, company.id, incident.photo_ids[0])
    assert list(path.parent.iterdir()) == [path]


def test_invalid_image_leaves_photo_id_usable(client, headers, incident):
    response = upload_photo(client, headers, incident, b"not an image")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_image")
    assert upload_photo(client, headers, incident).status_code == 200


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_upload_is_limited_to_ten_megabytes(
    client, headers, incident, excess_bytes, expected_status
):
    content = encode_image().ljust(MAX_PHOTO_BYTES + excess_bytes, b"\0")

    assert upload_photo(client, headers, incident, content).status_code == expected_status


def test_upload_refuses_photo_that_incident_does_not_list(client, headers, incident):
    response = upload_photo(client, headers, incident, photo_id=uuid4())

    assert (response.status_code, response.json()["code"]) == (422, "unknown_photo")


def test_upload_refuses_id_of_other_incidents_photo(client, company, author, headers, incident):
    upload_photo(client, headers, incident)
    second_incident = add_incident(company, author, photo_ids=incident.photo_ids)

    assert upload_photo(client, headers, second_incident).status_code == 409


def test_upload_refuses_colleagues_incident(client, company, incident):
    colleague_headers = company.build_headers(company.add_user())

    assert upload_photo(client, colleague_headers, incident).status_code == 403


def test_download_of_file_missing_from_disk_gives_404(client, settings, company, headers, incident):
    uri = upload_photo(client, headers, incident).json()["uri"]
    build_photo_path(settings.photo_directory, company.id, incident.photo_ids[0]).unlink()

    assert client.get(uri, headers=headers).status_code == 404
