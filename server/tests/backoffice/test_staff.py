import io
from uuid import uuid4

import pytest

HEADER = "Name,E-mail,Role"


@pytest.fixture
def email():
    return f"{uuid4().hex}@example.com"


def test_imported_staff_match_by_email_in_any_case(office, phone, email):
    office.import_lines("staff", HEADER, f"Owen,{email},Field crew")

    result = office.import_lines("staff", HEADER, f", {email.upper()} ,Lead")

    assert result.summary.startswith("0 created, 1 updated")
    assert {"Owen": "lead"}.items() <= {
        m["name"]: m["role"] for m in phone.pull_page()["crew"]
    }.items()


def test_staff_errors_name_row_and_column(office, other_company, email):
    rows = [
        "A,not-an-email,crew",
        f"B,{email},boss",
        f"C,{email},crew",
        f"D,{other_company.add_user().email},crew",
    ]

    errors = office.import_refused_lines("staff", HEADER, *rows)

    assert "Row 2, column email: 'not-an-email' is not an email address" in errors
    assert "Row 3, column role: 'boss' is not one of: warehouse, crew, lead" in errors
    assert f"Row 4, column email: '{email}' is also in row 3" in errors
    assert "has an account at another company" in errors


def test_import_leaves_a_deactivated_account_deactivated(office, company):
    user = company.add_user(is_active=False)

    office.import_lines("staff", HEADER, f"Renamed,{user.email},crew")

    assert "deactivated" in office.run_command("user", "list").stdout


def test_created_user_is_listed(office, email):
    office.run_command("user", "create", email.upper(), "--name", "Owen", "--role", "crew")

    assert office.run_command("user", "list").summary.split() == ["Owen", email, "crew", "active"]


def test_taken_email_is_refused(office, other_company):
    email = other_company.add_user().email

    error = office.run_refused_command("user", "create", email, "--name", "Owen", "--role", "crew")

    assert error == f"Error: {email} already has an account.\n"


def test_deactivation_revokes_tokens_for_good(office, phone, client):
    office.run_command("user", "deactivate", phone.user.email)
    office.run_command("user", "activate", phone.user.email)

    assert client.get("/sync/pull?since=0", headers=phone.headers).status_code == 401
    assert office.run_command("user", "list").summary.endswith(" active")


def test_set_password_allows_sign_in(office, company, client, monkeypatch):
    user = company.add_user()
    password = uuid4().hex
    monkeypatch.setattr("sys.stdin", io.StringIO(f"{password}\n"))

    office.run_command("user", "set-password", user.email)

    assert client.post("/auth/login", json={"email": user.email, "password": password}).is_success


def test_short_password_is_refused(office, company, monkeypatch):
    monkeypatch.setattr("sys.stdin", io.StringIO("short\n"))

    assert "8 to 256" in office.run_refused_command(
        "user", "set-password", company.add_user().email
    )


def test_user_of_another_company_is_unknown(office, other_company):
    assert "No staff" in office.run_refused_command(
        "user", "deactivate", other_company.add_user().email
    )
