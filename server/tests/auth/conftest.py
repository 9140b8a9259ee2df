import secrets
from ipaddress import IPv4Address

import pytest
from fastapi.testclient import TestClient

from dev.mailers import extract_code
from roadcase.auth.passwords import hash_password

PASSWORD = secrets.token_urlsafe(12)


class AuthClient:
    """Calls the sign-in routes from an address of its own, so that rate limits are not shared."""

    def __init__(self, app, mailer):
        self.address = str(IPv4Address(secrets.randbits(32)))
        self.http = TestClient(app, client=(self.address, 50000))
        self.mailer = mailer

    def log_in(self, email, password=PASSWORD):
        return self.http.post("/auth/login", json={"email": email, "password": password})

    def request_code(self, email):
        return self.http.post("/auth/code/request", json={"email": email})

    def obtain_code(self, email):
        assert self.request_code(email).status_code == 202
        return extract_code(self.mailer.messages[-1])

    def verify_code(self, email, code):
        return self.http.post("/auth/code/verify", json={"email": email, "code": code})

    def change_password(self, token, **body):
        headers = {"Authorization": f"Bearer {token}"}
        return self.http.post("/auth/password", json=body, headers=headers)

    def is_token_accepted(self, token):
        headers = {"Authorization": f"Bearer {token}"}
        status_code = self.http.get("/sync/pull?since=0", headers=headers).status_code
        return {200: True, 401: False}[status_code]


@pytest.fixture
def auth(client, mailer):
    return AuthClient(client.app, mailer)


@pytest.fixture
def other_address(client, mailer):
    return AuthClient(client.app, mailer)


@pytest.fixture
def user(company):
    return company.add_user(password_hash=hash_password(PASSWORD))
