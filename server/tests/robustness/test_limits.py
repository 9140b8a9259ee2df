import asyncio

import httpx2
import pytest
from pydantic import ValidationError

from roadcase.body_limit import DEFAULT_MAX_BODY_BYTES
from roadcase.incidents.schemas import MAX_DESCRIPTION_LENGTH
from roadcase.main import MAX_BODY_BYTES_BY_PATH
from roadcase.sync.results import RECORD_FIELDS
from roadcase.sync.schemas import MAX_OPERATION_COUNT, MAX_RECORD_COUNT, Operation
from roadcase.wire import MAX_CODE_LENGTH, MAX_NAME_LENGTH
from tests.sync.records import build_incident, build_item, build_punch, build_record

# Over the 40 worker threads plus the pool of connections.
BURST_SIZE = 120
CHUNK_BYTES = 4096
OVERSIZED_BODY_BYTES = 1024**3
MULTIPART_PREAMBLE = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
ROUTE_LIMITS = [("/auth/login", DEFAULT_MAX_BODY_BYTES), *MAX_BODY_BYTES_BY_PATH.items()]


def post_oversized_body(app, path, headers):
    """Stream one gigabyte to `path`. Return the response and how many bytes the app read."""
    read_bytes = 0

    async def generate_chunks():
        nonlocal read_bytes
        yield MULTIPART_PREAMBLE
        while read_bytes < OVERSIZED_BODY_BYTES:
            read_bytes += CHUNK_BYTES
            yield b" " * CHUNK_BYTES

    async def post_body():
        content_type = (
            "multipart/form-data; boundary=x" if path == "/photos" else "application/json"
        )
        async with httpx2.AsyncClient(transport=httpx2.ASGITransport(app)) as client:
            return await client.post(
                f"http://testserver{path}",
                content=generate_chunks(),
                headers={"Content-Type": content_type, **headers},
            )

    return asyncio.run(post_body()), read_bytes


@pytest.mark.parametrize(("path", "max_bytes"), ROUTE_LIMITS)
def test_declared_oversized_body_is_refused_unread(client, phone, path, max_bytes):
    headers = phone.headers | {"Content-Length": str(OVERSIZED_BODY_BYTES)}

    response, read_bytes = post_oversized_body(client.app, path, headers)

    assert (response.status_code, read_bytes) == (413, 0)
    assert str(max_bytes) in response.json()["message"]


@pytest.mark.parametrize(("path", "max_bytes"), ROUTE_LIMITS)
def test_chunked_body_is_refused_at_limit(client, phone, path, max_bytes):
    response, read_bytes = post_oversized_body(client.app, path, phone.headers)

    assert response.status_code == 413
    assert read_bytes <= max_bytes + CHUNK_BYTES


@pytest.mark.parametrize("path", ["/health", "/items/{item_id}/history"])
def test_more_requests_than_threads_do_not_deadlock_on_connections(client, phone, company, path):
    url = f"http://testserver{path.format(item_id=company.add_item().id)}"

    async def send_requests():
        transport = httpx2.ASGITransport(client.app)
        async with httpx2.AsyncClient(transport=transport, headers=phone.headers) as async_client:
            return await asyncio.gather(*(async_client.get(url) for _ in range(BURST_SIZE)))

    assert {response.status_code for response in asyncio.run(send_requests())} == {200}


def test_push_of_maximum_record_count_fits_body_limit(phone):
    punches = [build_punch(lat=-51.123456789, lng=-122.123456789) for _ in range(MAX_RECORD_COUNT)]

    assert phone.post_operations(build_record(punches=punches)).status_code == 200


def test_push_of_too_many_operations_is_refused(phone):
    operations = [build_record() for _ in range(MAX_OPERATION_COUNT + 1)]

    assert phone.post_operations(*operations).status_code == 422


@pytest.mark.parametrize(
    "records",
    [
        *({name: [{}] * 1000} for name in RECORD_FIELDS.values()),
        {"scanReversals": [{"scanEventIds": [0] * 1000}]},
        {"movements": [{"itemIds": [0] * 1000}]},
        {"incidents": [{"photoIds": [0] * 1000}]},
    ],
    ids=lambda records: next(iter(records)),
)
def test_validation_stops_at_first_invalid_list_entry(records):
    # An error for every entry would take hundreds of times the memory of the body.
    with pytest.raises(ValidationError) as failure:
        Operation.model_validate(build_record(**records))

    assert failure.value.error_count() < 10


@pytest.mark.parametrize(
    "records",
    [
        {"items": [build_item(name="n" * (MAX_NAME_LENGTH + 1))]},
        {"items": [build_item(qrCode="q" * (MAX_CODE_LENGTH + 1))]},
        {"incidents": [build_incident(description="d" * (MAX_DESCRIPTION_LENGTH + 1))]},
    ],
    ids=["name", "code", "description"],
)
def test_oversized_text_rejects_its_operation(phone, records):
    assert phone.push_rejected_records(**records) == "invalid_record"


def test_text_limits_count_code_points(phone):
    item = build_item(name="\N{GUITAR}" * MAX_NAME_LENGTH, qrCode="\N{GUITAR}" * MAX_CODE_LENGTH)

    phone.push_records(items=[item])

    assert phone.pull_record("items", item["id"])["name"] == item["name"]


@pytest.mark.parametrize(
    "content",
    [b"[" * 10_000, b'{"email": "\xff"}', b'{"email": "\\ud800"}'],
    ids=["deep nesting", "invalid UTF-8", "lone surrogate"],
)
def test_malformed_json_is_refused(client, content):
    response = client.post(
        "/auth/code/request", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.status_code in {400, 422}
    assert response.json().keys() == {"code", "message"}
