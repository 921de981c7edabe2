from types import SimpleNamespace

import pytest

from tests.company import create_company
from tests.deployment import REDIS_URL, create_deployment
from tests.faults.tcp_proxy import TcpProxy
from tests.foundation.smtp_server import run_smtp_server
from tests.support import find_free_port


@pytest.fixture(scope="package")
def stack(tmp_path_factory):
    """An API process and a worker that reach PostgreSQL and Redis through proxies."""
    smtp_port = find_free_port()
    with (
        run_smtp_server(smtp_port) as messages,
        create_deployment(tmp_path_factory.mktemp("deployment")) as deployment,
        TcpProxy(deployment.database_url, 5432) as postgresql,
        TcpProxy(REDIS_URL, 6379) as redis,
    ):
        deployment.environment |= {
            "DATABASE_URL": postgresql.url,
            "REDIS_URL": redis.url,
            "SMTP_URL": f"smtp://127.0.0.1:{smtp_port}",
        }
        api, worker = deployment.start_api(), deployment.start_worker()
        yield SimpleNamespace(
            deployment=deployment,
            api=api,
            worker=worker,
            postgresql=postgresql,
            redis=redis,
            messages=messages,
        )


@pytest.fixture
def company(stack):
    stack.api.wait_until_healthy()
    return create_company(stack.api.client)
