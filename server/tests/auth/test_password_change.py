import pytest

from roadcase.auth.rate_limits import PASSWORD_FAILURES
from roadcase.auth.tokens import create_token
from tests.auth.conftest import PASSWORD

NEW_PASSWORD = f"new-{PASSWORD}"


@pytest.fixture
def token(settings, user):
    return create_token(settings, user)


def test_change_replaces_password(auth, user, token):
    auth.change_password(token, currentPassword=PASSWORD, newPassword=NEW_PASSWORD)

    assert auth.log_in(user.email, PASSWORD).status_code == 401
    assert auth.log_in(user.email, NEW_PASSWORD).status_code == 200


def test_change_revokes_earlier_tokens_and_returns_new_one(auth, token):
    response = auth.change_password(token, currentPassword=PASSWORD, newPassword=NEW_PASSWORD)

    assert not auth.is_token_accepted(token)
    assert auth.is_token_accepted(response.json()["token"])


def test_emailed_code_sets_first_password(auth, company, settings):
    user = company.add_user()
    code = auth.obtain_code(user.email)

    response = auth.change_password(
        create_token(settings, user), code=code, newPassword=NEW_PASSWORD
    )

    assert response.json()["user"]["hasPassword"] is True
    assert auth.log_in(user.email, NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize("proof", [{"currentPassword": "incorrect"}, {"code": "123456"}])
def test_wrong_proof_gives_403_and_keeps_session(auth, token, proof):
    response = auth.change_password(token, newPassword=NEW_PASSWORD, **proof)

    assert response.status_code == 403
    assert auth.is_token_accepted(token)


def test_change_requires_proof(auth, token):
    assert auth.change_password(token, newPassword=NEW_PASSWORD).status_code == 422


@pytest.mark.parametrize("length", [7, 257])
def test_change_refuses_password_of_invalid_length(auth, token, length):
    response = auth.change_password(token, currentPassword=PASSWORD, newPassword="p" * length)

    assert response.status_code == 422


def test_change_shares_rate_limit_with_login(auth, user, token):
    for _ in range(PASSWORD_FAILURES.max_per_account):
        auth.change_password(token, currentPassword="incorrect", newPassword=NEW_PASSWORD)

    assert auth.log_in(user.email).status_code == 429
