from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest
from sqlalchemy import text

from roadcase.auth import service
from roadcase.auth.rate_limits import (
    CODE_FAILURES,
    PASSWORD_FAILURES,
    UNUSED_CODE_REQUESTS,
    normalize_address,
)

MAX_FAILURES_PER_ADDRESS = 3


@pytest.fixture
def _lower_address_limit(monkeypatch):
    limit = replace(PASSWORD_FAILURES, max_per_address=MAX_FAILURES_PER_ADDRESS)
    monkeypatch.setattr(service, "PASSWORD_FAILURES", limit)


def exhaust_password_attempts(auth, email):
    for _ in range(PASSWORD_FAILURES.max_per_account):
        assert auth.log_in(email, "incorrect").status_code == 401


def expire_windows(engine):
    with engine.begin() as connection:
        connection.execute(text("UPDATE rate_limits SET expires_at = now()"))


def test_account_limit_holds_from_any_address(auth, other_address, user):
    exhaust_password_attempts(auth, user.email)

    response = other_address.log_in(user.email)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= PASSWORD_FAILURES.window.total_seconds()


def test_unknown_email_is_limited_like_known_one(auth, user):
    exhaust_password_attempts(auth, f"unknown.{user.email}")

    assert auth.log_in(f"unknown.{user.email}").status_code == 429


def test_parallel_attempts_cannot_exceed_limit(auth, user):
    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(lambda _: auth.log_in(user.email, "incorrect"), range(16))

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 6}


def test_limit_ends_with_its_window(auth, engine, user):
    exhaust_password_attempts(auth, user.email)

    expire_windows(engine)

    assert auth.log_in(user.email).status_code == 200


def test_expired_counters_are_deleted(auth, other_address, engine, user):
    other_address.log_in(user.email, "incorrect")
    with engine.begin() as connection:
        parameters = {"key": f"password:address:{other_address.address}"}
        connection.execute(text("DELETE FROM rate_limits WHERE key <> :key"), parameters)
    expire_windows(engine)

    auth.log_in(user.email)

    with engine.connect() as connection:
        assert not connection.scalar(text("SELECT 1 FROM rate_limits WHERE key = :key"), parameters)


def test_code_sign_in_stays_available_after_wrong_passwords(auth, user):
    exhaust_password_attempts(auth, user.email)

    assert auth.verify_code(user.email, auth.obtain_code(user.email)).status_code == 200


@pytest.mark.usefixtures("_lower_address_limit")
def test_address_limit_counts_failures_across_accounts(auth, other_address, user):
    for index in range(MAX_FAILURES_PER_ADDRESS):
        auth.log_in(f"{index}.{user.email}")

    assert auth.log_in(user.email).status_code == 429
    assert other_address.log_in(user.email).status_code == 200


@pytest.mark.usefixtures("_lower_address_limit")
def test_successful_logins_count_toward_no_limit(auth, user):
    responses = [auth.log_in(user.email) for _ in range(PASSWORD_FAILURES.max_per_account + 1)]

    assert {response.status_code for response in responses} == {200}


def test_unused_code_requests_are_limited(auth, user):
    for _ in range(UNUSED_CODE_REQUESTS.max_per_account):
        auth.obtain_code(user.email)

    assert auth.request_code(user.email).status_code == 429


def test_used_code_requests_count_toward_no_limit(auth, user):
    for _ in range(UNUSED_CODE_REQUESTS.max_per_account):
        auth.verify_code(user.email, auth.obtain_code(user.email))

    assert auth.request_code(user.email).status_code == 202


def test_wrong_codes_are_limited_across_codes(auth, user):
    for _ in range(CODE_FAILURES.max_per_account):
        auth.verify_code(user.email, "wrong")

    assert auth.verify_code(user.email, auth.obtain_code(user.email)).status_code == 429


@pytest.mark.parametrize(
    ("address", "expected"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_address_is_reduced_to_one_subscriber(address, expected):
    assert normalize_address(address) == expected
