from fastapi.testclient import TestClient

from dev.temporary_database import create_temporary_database
from roadcase.main import create_app


def test_health_succeeds_when_database_answers(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_returns_503_when_database_is_missing(settings, mailer):
    with create_temporary_database(is_migrated=False) as database_url:
        app = create_app(settings.model_copy(update={"database_url": database_url}), mailer)

    response = TestClient(app).get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
