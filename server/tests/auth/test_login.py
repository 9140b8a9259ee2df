import time
from datetime import timedelta

import jwt
import pytest
from sqlalchemy import text

from roadcase.auth import tokens
from roadcase.auth.passwords import hash_password
from roadcase.auth.tokens import create_token
from roadcase.settings import Settings
from tests.auth.conftest import PASSWORD


def test_login_returns_user_and_working_token(auth, company, user):
    body = auth.log_in(user.email).json()

    assert body["user"] == {
        "id": str(user.id),
        "name": user.name,
        "role": "lead",
        "companyId": str(company.id),
        "email": user.email,
        "hasPassword": True,
    }
    assert auth.is_token_accepted(body["token"])


def test_login_ignores_case_and_padding_of_email(auth, user):
    assert auth.log_in(f" {user.email.title()} ").json()["user"]["id"] == str(user.id)


def test_login_gives_one_answer_for_every_kind_of_failure(auth, company, user):
    inactive_user = company.add_user(password_hash=user.password_hash, is_active=False)

    responses = [
        auth.log_in(user.email, "incorrect"),
        auth.log_in(f"unknown.{user.email}"),
        auth.log_in(company.add_user().email, ""),
        auth.log_in(inactive_user.email),
    ]

    assert {response.status_code for response in responses} == {401}
    assert len({response.text for response in responses}) == 1


@pytest.mark.parametrize("password", ["é" * 255, "null\x00byte", " padded "])
def test_login_compares_whole_password(auth, company, password):
    user = company.add_user(password_hash=hash_password(password))

    assert auth.log_in(user.email, password).status_code == 200
    assert auth.log_in(user.email, password[:-1]).status_code == 401


@pytest.mark.parametrize(
    ("email", "password"),
    [("a" * 255, PASSWORD), ("a\x00@example.com", PASSWORD), (" ", PASSWORD), ("a@b.c", "p" * 257)],
    ids=["long email", "NUL", "blank email", "long password"],
)
def test_login_refuses_invalid_text(auth, email, password):
    assert auth.log_in(email, password).status_code == 422


def test_token_of_deactivated_user_is_refused(auth, engine, user):
    token = auth.log_in(user.email).json()["token"]

    with engine.begin() as connection:
        connection.execute(
            text("UPDATE users SET is_active = false WHERE id = :id"), {"id": user.id}
        )

    assert not auth.is_token_accepted(token)


def test_expired_token_is_refused(auth, settings, user, monkeypatch):
    monkeypatch.setattr(tokens, "TOKEN_LIFETIME", timedelta(seconds=-1))

    assert not auth.is_token_accepted(create_token(settings, user))


def test_token_that_expires_after_a_request_is_refused(auth, settings, user, monkeypatch):
    token = create_token(settings, user)
    assert auth.is_token_accepted(token)
    expiry_seconds = time.time() + tokens.TOKEN_LIFETIME.total_seconds()

    monkeypatch.setattr(time, "time", lambda: expiry_seconds)

    assert not auth.is_token_accepted(token)


def test_token_signed_with_other_secret_is_refused(auth, settings, user):
    other_secret = settings.jwt_secret.get_secret_value()[::-1]
    other_settings = Settings(database_url=settings.database_url, jwt_secret=other_secret)

    assert not auth.is_token_accepted(create_token(other_settings, user))


def test_unsigned_token_is_refused(auth, user):
    token = jwt.encode({"sub": str(user.id), "ver": 0}, None, algorithm="none")

    assert not auth.is_token_accepted(token)
