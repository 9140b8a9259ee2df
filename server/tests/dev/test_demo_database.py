import socket

import pytest
from sqlalchemy import make_url

from dev import demo_database
from dev.database_server import (
    DevDatabaseSettings,
    connect_with_autocommit,
    explain_connection_error,
    read_database_url,
)
from dev.demo_database import prepare_database
from dev.temporary_database import create_temporary_database


@pytest.fixture
def dev_settings(settings, tmp_path):
    with create_temporary_database(is_migrated=False) as url:
        yield settings.model_copy(
            update={"database_url": url, "photo_directory": tmp_path / "photos"}
        )


@pytest.fixture
def seed_calls(monkeypatch):
    calls = []
    monkeypatch.setattr(
        demo_database, "seed_demo_company", lambda *arguments: calls.append(arguments)
    )
    return calls


def execute_sql(settings, statement):
    with connect_with_autocommit(make_url(settings.database_url)) as connection:
        result = connection.exec_driver_sql(statement)
        return result.scalars().all() if result.returns_rows else None


def list_tables(settings):
    return execute_sql(settings, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'")


def test_database_is_seeded_once(dev_settings, seed_calls):
    prepare_database(dev_settings, should_reset=False)
    prepare_database(dev_settings, should_reset=False)

    assert len(seed_calls) == 1


def test_reset_erases_and_seeds_again(dev_settings, seed_calls):
    prepare_database(dev_settings, should_reset=False)
    execute_sql(dev_settings, "INSERT INTO rate_limits VALUES ('key', 1, now())")

    prepare_database(dev_settings, should_reset=True)

    assert (len(seed_calls), execute_sql(dev_settings, "SELECT key FROM rate_limits")) == (2, [])


def test_interrupted_seed_is_repeated(dev_settings, seed_calls, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(demo_database, "seed_demo_company", lambda *_arguments: 1 / 0)
        with pytest.raises(ZeroDivisionError):
            prepare_database(dev_settings, should_reset=False)

    prepare_database(dev_settings, should_reset=False)

    assert len(seed_calls) == 1


@pytest.mark.parametrize("should_reset", [False, True])
def test_unmarked_database_with_tables_is_left_unchanged(dev_settings, should_reset):
    execute_sql(dev_settings, "CREATE TABLE invoices ()")

    with pytest.raises(SystemExit, match="left unchanged"):
        prepare_database(dev_settings, should_reset=should_reset)

    assert list_tables(dev_settings) == ["invoices"]


def test_environment_overrides_env_file(monkeypatch, tmp_path):
    (tmp_path / ".env").write_text("EXPO_PUBLIC_API_URL=x\nDATABASE_URL=postgresql:///from_file\n")
    monkeypatch.setitem(DevDatabaseSettings.model_config, "env_file", tmp_path / ".env")

    monkeypatch.delenv("DATABASE_URL", raising=False)
    assert read_database_url().database == "from_file"
    monkeypatch.setenv("DATABASE_URL", "postgresql:///from_environment")
    assert read_database_url().database == "from_environment"


@pytest.mark.parametrize("url", ["not a url", "sqlite:///roadcase.db", "postgresql://localhost"])
def test_invalid_url_is_explained(monkeypatch, url):
    monkeypatch.setenv("DATABASE_URL", url)

    with pytest.raises(SystemExit, match="DATABASE_URL is not"):
        read_database_url()


def test_unreachable_server_is_explained_in_one_line():
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        url = make_url(f"postgresql://127.0.0.1:{closed_port.getsockname()[1]}/roadcase_dev")

        with (
            pytest.raises(SystemExit, match=r"\ACannot connect.*Start it.*\Z"),
            connect_with_autocommit(url),
        ):
            pass


@pytest.mark.parametrize(
    ("libpq_message", "expected_fix"),
    [
        ('FATAL:  role "ana" does not exist', "createuser --createdb ana"),
        ('FATAL:  password authentication failed for user "ana"', "refused the password"),
        ("fe_sendauth: no password supplied", "refused the password"),
    ],
)
def test_refused_login_is_explained_without_password(libpq_message, expected_fix):
    message = explain_connection_error(make_url("postgresql://ana:hunter2@db/app"), libpq_message)

    assert expected_fix in message
    assert "hunter2" not in message
