def test_health_answers_while_the_database_does(client):
    assert client.get("/health").status_code == 200
