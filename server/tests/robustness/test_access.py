"""Who may call each route. A new route fails the first test until it is classified here."""

from dataclasses import dataclass

import pytest

from roadcase.auth.service import revoke_tokens
from roadcase.enums import Role
from tests.photos.helpers import add_incident, upload_photo
from tests.sync.phone import Phone
from tests.sync.records import build_attendance, build_line, build_record, build_scan

PUBLIC_ROUTES = {
    "GET /health",
    "POST /auth/login",
    "POST /auth/code/request",
    "POST /auth/code/verify",
}


@dataclass
class CompanyRecords:
    """A valid request to each protected route, on records that `user` owns."""

    client: object
    user: object
    item: object
    event: object
    incident: object

    def send_request(self, route, headers):
        client = self.client
        scan = build_scan(self.item, "pick", self.event)
        push_body = {
            "userId": str(self.user.id),
            "deviceId": "device-1",
            "operations": [build_record(scanEvents=[scan])],
        }
        password_body = {"newPassword": "a" * 8, "code": "000000"}
        requests = {
            "POST /auth/password": lambda: client.post(
                "/auth/password", json=password_body, headers=headers
            ),
            "POST /sync/push": lambda: client.post("/sync/push", json=push_body, headers=headers),
            "GET /sync/pull": lambda: client.get("/sync/pull", headers=headers),
            "POST /photos": lambda: upload_photo(client, headers, self.incident),
            "GET /photos/{id}": lambda: client.get(
                f"/photos/{self.incident.photo_ids[0]}", headers=headers
            ),
            "GET /items/{id}/history": lambda: client.get(
                f"/items/{self.item.id}/history", headers=headers
            ),
        }
        return requests[route]()


# The status for the records' owner, and for a lead of another company.
PROTECTED_ROUTES = {
    "POST /auth/password": (403, 403),
    "POST /sync/push": (200, 401),
    "GET /sync/pull": (200, 200),
    "POST /photos": (200, 404),
    "GET /photos/{id}": (200, 404),
    "GET /items/{id}/history": (200, 404),
}


@pytest.fixture
def role():
    return Role.LEAD


@pytest.fixture
def records(client, company, role):
    user = company.add_user(role)
    item = company.add_item()
    incident = add_incident(company, user, item_id=item.id)
    upload_photo(client, company.build_headers(user), incident).raise_for_status()
    return CompanyRecords(client, user, item, company.add_event([item], [user]), incident)


def test_every_route_is_classified(client):
    paths = client.app.openapi()["paths"]

    routes = {f"{method.upper()} {path}" for path in paths for method in paths[path]}

    assert routes == PUBLIC_ROUTES | PROTECTED_ROUTES.keys()


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
@pytest.mark.parametrize(
    "headers", [{}, {"Authorization": "Bearer invalid"}], ids=["none", "invalid"]
)
def test_route_refuses_request_without_valid_token(records, route, headers):
    assert records.send_request(route, headers).status_code == 401


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_route_refuses_revoked_token(session, company, records, route):
    headers = company.build_headers(records.user)
    revoke_tokens(session, records.user.id)
    session.commit()

    assert records.send_request(route, headers).status_code == 401


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_route_reveals_nothing_to_other_company(company, other_company, records, route):
    response = records.send_request(route, other_company.build_headers(other_company.add_user()))

    assert response.status_code == PROTECTED_ROUTES[route][1]
    for text in (company.id, records.user.id, records.item.name, records.incident.description):
        assert str(text) not in response.text


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
@pytest.mark.parametrize("role", Role)
def test_route_serves_every_role_its_own_records(company, records, route):
    response = records.send_request(route, company.build_headers(records.user))

    assert response.status_code == PROTECTED_ROUTES[route][0]


@pytest.mark.parametrize("role", [Role.CREW, Role.WAREHOUSE])
def test_lesser_role_cannot_add_line(client, company, records):
    line = build_line(records.event, company.add_item())

    reason = Phone(client, company, records.user).push_rejected_records(pickLines=[line])

    assert reason == "not_permitted"


@pytest.mark.parametrize("role", [Role.CREW, Role.WAREHOUSE])
def test_lesser_role_cannot_mark_colleague(client, company, records):
    colleague = company.add_user()
    mark = build_attendance(company.add_event(crew=[records.user, colleague]), colleague)

    reason = Phone(client, company, records.user).push_rejected_records(attendance=[mark])

    assert reason == "not_permitted"
