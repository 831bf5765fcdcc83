"""Each module runs against gunicorn with two workers, and the Redis server of REDIS_URL."""

import os
from contextlib import ExitStack, closing

import pytest
from redis import Redis, RedisError
from sqlalchemy import make_url

from dev.processes import kill_process_tree
from tests.faults.support.clients import RemoteClient
from tests.faults.support.installation import Installation
from tests.support.messaging import open_dm

DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"


@pytest.fixture(scope="session")
def redis_url():
    url = os.environ.get("REDIS_URL", DEFAULT_REDIS_URL)
    try:
        with Redis.from_url(url) as redis:
            redis.ping()
    except RedisError as error:
        message = f"Cannot reach Redis at REDIS_URL={make_url(url)}: {error}"
        raise pytest.fail.Exception(message, pytrace=False) from None
    return url


@pytest.fixture(scope="module")
def installation(app, redis_url):
    with closing(Installation(app.config["SETTINGS"], redis_url)) as installation:
        yield installation


@pytest.fixture(autouse=True)
def reset_installation(installation):
    """Start each test with no fault and no job. A failed test shows the server's log."""
    installation.wait_until_ready()
    yield
    print(installation.log_path.read_text())
    installation.log_path.write_text("")
    installation.redis_proxy.set_state("running")
    installation.mail_server.is_hung = False
    installation.mail_server.hung_connection_count = 0
    installation.mail_server.subjects.clear()
    installation.delete_redis_keys()


@pytest.fixture
def start_celery(installation):
    def start(*arguments):
        process = installation.start_celery("--beat", "--loglevel=INFO", *arguments)
        stack.callback(kill_process_tree, process)
        return process

    with ExitStack() as stack:
        yield start


@pytest.fixture
def employee_client(employee, installation):
    return RemoteClient(employee, installation)


@pytest.fixture
def manager_client(manager, installation):
    return RemoteClient(manager, installation)


@pytest.fixture
def dm_id(employee_client, manager):
    return open_dm(employee_client, manager).json["id"]
