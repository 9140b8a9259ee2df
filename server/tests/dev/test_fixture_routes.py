import pytest
from fastapi.testclient import TestClient

from dev.test_server import create_test_app
from roadcase.enums import LineStage


@pytest.fixture
def server(monkeypatch, settings, tmp_path):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("JWT_SECRET", settings.jwt_secret.get_secret_value())
    monkeypatch.setenv("PHOTO_DIRECTORY", str(tmp_path / "photos"))
    with TestClient(create_test_app()) as client:
        yield client


def create_company(server, **description):
    return server.post("/dev/companies", json=description).raise_for_status().json()


def pull_changes(server, company):
    headers = {"Authorization": f"Bearer {company['users']['lead']['token']}"}
    return server.get("/sync/pull", headers=headers)


def test_described_stages_are_derived_from_scans(server):
    lines = [{"itemKey": stage, "stage": stage} for stage in LineStage]
    company = create_company(
        server,
        items=[{"key": stage} for stage in LineStage],
        events=[{"key": "gala", "lines": lines}],
    )

    pulled_lines = pull_changes(server, company).json()["lines"]
    scans = server.get(f"/dev/companies/{company['companyId']}/records/scanEvents").json()

    assert {line["stage"]: line["itemId"] for line in pulled_lines} == company["itemIds"]
    assert sorted(scan["stage"] for scan in scans) == ["load", "pick", "return"]


def test_described_statuses_are_derived_from_incidents(server):
    statuses = ["in_stock", "in_maintenance", "written_off", "lost"]
    company = create_company(server, items=[{"key": each, "status": each} for each in statuses])

    items = pull_changes(server, company).json()["items"]

    assert {item["status"]: item["id"] for item in items} == company["itemIds"]


def test_unknown_key_is_named(server):
    response = server.post("/dev/companies", json={"items": [{"key": "mic", "caseKey": "rack"}]})

    assert (response.status_code, response.json()["message"]) == (
        422,
        "No item or user has the key 'rack'.",
    )


def test_last_emailed_code_signs_in(server):
    email = create_company(server)["users"]["crew"]["email"]
    server.post("/auth/code/request", json={"email": email})

    code = server.get("/dev/sign-in-code", params={"email": email}).json()["code"]

    assert server.post("/auth/code/verify", json={"email": email, "code": code}).status_code == 200


def test_revoked_token_is_refused(server):
    company = create_company(server)

    server.post(f"/dev/users/{company['users']['lead']['id']}/revoke-tokens")

    assert pull_changes(server, company).status_code == 401


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://localhost:8081", True), ("http://localhost.example.com", False)],
)
def test_only_loopback_origins_pass_cors(server, origin, is_allowed):
    response = server.get("/health", headers={"Origin": origin})

    assert ("access-control-allow-origin" in response.headers) is is_allowed
