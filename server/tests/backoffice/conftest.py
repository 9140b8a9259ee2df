import pytest

from tests.backoffice.office import Office
from tests.factories import CompanyFactory
from tests.sync.phone import Phone


@pytest.fixture
def company(engine, settings):
    return CompanyFactory(engine, settings, time_zone="Europe/London")


@pytest.fixture
def office(company, capsys, tmp_path, monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)
    return Office(company, capsys, tmp_path)


@pytest.fixture
def phone(client, company):
    return Phone(client, company, company.add_user())
