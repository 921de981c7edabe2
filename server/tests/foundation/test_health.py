from tests.support import find_free_port, get_error


def test_health_answers_while_the_database_does(client):
    assert client.get("/health").status_code == 200


def test_an_unreachable_database_is_a_503(create_client):
    client = create_client(database_url=f"postgresql://postgres@127.0.0.1:{find_free_port()}/swath")
    assert get_error(client.get("/health")) == (503, "service_unavailable")


def test_a_database_url_may_have_sslmode(create_client, settings):
    database_url = settings.database_url.split("?")[0] + "?sslmode=prefer"
    assert create_client(database_url=database_url).get("/health").status_code == 200
