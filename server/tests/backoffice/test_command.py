import socket
import sys

import pytest

from dev.temporary_database import create_temporary_database
from tests.backoffice.office import run_command


def assert_one_line_error(result, message):
    assert result.exit_code != 0
    assert len(result.stderr.splitlines()) == 1
    assert message in result.stderr


@pytest.mark.parametrize(
    ("arguments", "message"),
    [
        (["import", "items", "absent.csv"], "absent.csv: No such file"),
        (["import", "items", "."], "Is a directory"),
        (["import", "items"], "Missing argument"),
        (["import", "pick-list", "x.csv", "--colour"], "No such option"),
        (["user", "create", "a@example.com", "--name", "A"], "Missing option '--role'"),
        (["user", "create", "a@example.com", "--name", "", "--role", "crew"], "text is empty"),
        (["event", "cancel", "E9"], "no event has the reference 'E9'"),
        (["export", "items", "--output", "items.xlsx"], "Exports are CSV"),
        (["export", "timesheet", "--from", "2027-03-02", "--to", "2027-03-01"], "is before"),
        (["export", "timesheet", "--from", "soon", "--to", "2027-03-01"], "not a complete date"),
        (["punch", "void", "7", "--reason", "Mistake"], "valid UUID"),
        (["labels", "generate"], "no item to label"),
        (["labels", "generate", "--font", __file__], "not a usable TrueType font"),
    ],
)
def test_bad_input_gives_one_line(office, capsys, monkeypatch, tmp_path, arguments, message):
    monkeypatch.chdir(tmp_path)

    assert_one_line_error(run_command(capsys, *arguments, "--company", office.company.id), message)


@pytest.mark.usefixtures("office", "other_company")
@pytest.mark.parametrize(
    ("arguments", "message"),
    [
        (["user", "list"], "Choose a company with --company"),
        (["user", "list", "--company", "Nobody"], "No company has the id or name"),
        (["company", "create", "A", "--time-zone", "../Mars"], "not a time zone"),
    ],
)
def test_unclear_company_gives_one_line(capsys, arguments, message):
    assert_one_line_error(run_command(capsys, *arguments), message)


@pytest.mark.parametrize("url", [None, "", "roadcase", "sqlite://", "postgresql://host:port/x"])
def test_invalid_database_url_gives_one_line(capsys, monkeypatch, url):
    monkeypatch.delenv("DATABASE_URL", raising=False)
    if url is not None:
        monkeypatch.setenv("DATABASE_URL", url)

    assert_one_line_error(run_command(capsys, "company", "list"), "Set DATABASE_URL")


def test_unreachable_database_gives_one_line_without_the_password(capsys, monkeypatch):
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        port = closed_socket.getsockname()[1]
        monkeypatch.setenv("DATABASE_URL", f"postgresql://user:hidden@127.0.0.1:{port}/roadcase")

        result = run_command(capsys, "company", "list")

    assert_one_line_error(result, "Cannot reach the database")
    assert "hidden" not in result.stderr


def test_unmigrated_database_gives_one_line(capsys, monkeypatch):
    with create_temporary_database(is_migrated=False) as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)

        assert_one_line_error(run_command(capsys, "user", "list"), "alembic upgrade head")


def test_long_import_shows_progress_on_a_terminal(office, monkeypatch):
    monkeypatch.setattr(sys.stderr, "isatty", lambda: True)

    result = office.import_lines("items", "name,category", *["Cable,Audio"] * 500)

    assert "Saving" in result.stderr
    assert "100%" in result.stderr


def test_sync_reset_changes_the_epoch(office, phone):
    epoch = phone.pull_page()["syncEpoch"]

    office.run_command("sync", "reset")

    assert phone.pull_page()["syncEpoch"] != epoch
