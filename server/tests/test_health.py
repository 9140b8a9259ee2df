def test_health_succeeds_when_database_answers(client):
    assert client.get("/health").json() == {"status": "ok"}
