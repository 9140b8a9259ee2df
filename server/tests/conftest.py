"""One database serves the whole run. Each test isolates itself with a company of its own."""

import secrets

import pytest
from fastapi.testclient import TestClient

from dev.temporary_database import create_temporary_database
from roadcase.auth import passwords
from roadcase.database import create_database_engine, open_session
from roadcase.main import create_app
from roadcase.settings import Settings
from tests.factories import CompanyFactory
from tests.sync.phone import Phone


class RecordingMailer:
    def __init__(self):
        self.messages = []

    async def send_message(self, message):
        self.messages.append(message)


@pytest.fixture(scope="session", autouse=True)
def _use_fast_password_hashes():
    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(passwords, "_context", passwords._context.copy(bcrypt_sha256__rounds=4))
        yield


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        jwt_secret=secrets.token_hex(32),
        photo_directory=tmp_path_factory.mktemp("photos"),
    )


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session(engine):
    with open_session(engine) as session:
        yield session


@pytest.fixture(scope="session")
def mailer():
    return RecordingMailer()


@pytest.fixture(scope="session")
def client(settings, mailer):
    with TestClient(create_app(settings, mailer)) as client:
        yield client


@pytest.fixture
def company(engine, settings):
    return CompanyFactory(engine, settings)


@pytest.fixture
def other_company(engine, settings):
    return CompanyFactory(engine, settings)


@pytest.fixture
def phone(client, company):
    return Phone(client, company, company.add_user())


@pytest.fixture
def other_phone(client, other_company):
    return Phone(client, other_company, other_company.add_user())
