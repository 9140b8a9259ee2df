import pytest

from tests.backoffice.office import Office
from tests.factories import CompanyFactory


@pytest.fixture
def company(engine, settings):
    return CompanyFactory(engine, settings, time_zone="Europe/London")


@pytest.fixture
def office(company, capsys, tmp_path, monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)
    return Office(company, capsys, tmp_path)
