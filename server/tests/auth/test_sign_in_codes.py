from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from roadcase.auth.sign_in_codes import MAX_ATTEMPTS_PER_CODE
from roadcase.models import SignInCodeRow


def test_code_signs_in_user_without_password(auth, company):
    user = company.add_user()

    body = auth.verify_code(user.email.upper(), auth.obtain_code(f" {user.email} ")).json()

    assert (body["user"]["id"], body["user"]["hasPassword"]) == (str(user.id), False)
    assert auth.is_token_accepted(body["token"])


def test_request_answers_alike_but_mails_only_active_users(auth, company, mailer, user):
    emails = [user.email, f"unknown.{user.email}", company.add_user(is_active=False).email]
    earlier_count = len(mailer.messages)

    responses = [auth.request_code(email) for email in emails]

    assert [(response.status_code, response.text) for response in responses] == [(202, "")] * 3
    assert [message["To"] for message in mailer.messages[earlier_count:]] == [user.email]


@pytest.mark.parametrize(
    ("accept_language", "expected_text"),
    [
        ("es", "Tu código"),
        ("pt-BR,en;q=0.8", "Seu código"),
        ("de", "Your Roadcase code"),
        ("", "Your Roadcase code"),
    ],
)
def test_email_follows_accept_language(auth, mailer, user, accept_language, expected_text):
    headers = {"Accept-Language": accept_language}

    auth.http.post("/auth/code/request", json={"email": user.email}, headers=headers)

    assert mailer.messages[-1].get_content().startswith(expected_text)


def test_code_is_stored_as_digest(auth, session, user):
    auth.obtain_code(user.email)

    assert len(bytes.fromhex(session.get_one(SignInCodeRow, user.id).digest)) == 32


def test_code_works_once_even_in_parallel(auth, user):
    code = auth.obtain_code(user.email)

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda _: auth.verify_code(user.email, code), range(4))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 401)])
def test_code_expires_after_ten_minutes(auth, engine, user, age_minutes, expected_status):
    code = auth.obtain_code(user.email)
    with engine.begin() as connection:
        connection.execute(
            text("""
                UPDATE sign_in_codes SET expires_at = expires_at - make_interval(mins => :minutes)
                WHERE user_id = :user_id
            """),
            {"minutes": age_minutes, "user_id": user.id},
        )

    assert auth.verify_code(user.email, code).status_code == expected_status


@pytest.mark.parametrize(
    ("failure_count", "expected_status"),
    [(MAX_ATTEMPTS_PER_CODE - 1, 200), (MAX_ATTEMPTS_PER_CODE, 401)],
)
def test_code_allows_five_attempts(auth, user, failure_count, expected_status):
    code = auth.obtain_code(user.email)
    for _ in range(failure_count):
        auth.verify_code(user.email, "wrong")

    assert auth.verify_code(user.email, code).status_code == expected_status


def test_new_code_replaces_previous_one(auth, user):
    first_code = auth.obtain_code(user.email)
    second_code = auth.obtain_code(user.email)

    assert auth.verify_code(user.email, first_code).status_code == 401
    assert auth.verify_code(user.email, second_code).status_code == 200


def test_code_of_other_user_is_refused(auth, company, user):
    auth.obtain_code(user.email)

    other_code = auth.obtain_code(company.add_user().email)

    assert auth.verify_code(user.email, other_code).status_code == 401
