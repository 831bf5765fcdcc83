import re
import secrets
import socket
from contextlib import ExitStack, closing, contextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
from redis import Redis
from sqlalchemy import make_url

from dev.processes import HOST, WAIT_TIMEOUT_SECONDS, ProcessLauncher, kill_process_tree, wait_until
from dev.sockets import connect_socket
from staffroom.config import Settings
from tests.faults.support.mail_server import FakeMailServer
from tests.faults.support.tcp_proxy import TcpProxy

WORKER_COUNT = 2


class Installation(ProcessLauncher):
    """A deployment on the test's database, with a Redis proxy and a mail server of its own."""

    def __init__(self, test_settings, redis_url):
        self.stack = stack = ExitStack()
        url = make_url(redis_url)
        self.redis = stack.enter_context(Redis.from_url(redis_url))
        self.redis_proxy = stack.enter_context(closing(TcpProxy((url.host, url.port or 6379))))
        self.mail_server = stack.enter_context(closing(FakeMailServer()))
        directory = Path(stack.enter_context(TemporaryDirectory()))
        proxy_url = url.set(host=HOST, port=self.redis_proxy.port)
        variables = {
            "database_url": test_settings.database_url,
            "redis_url": proxy_url.render_as_string(hide_password=False),
            "secret_key": test_settings.secret_key,
            "public_url": f"http://{secrets.token_hex(8)}.invalid",
            "upload_directory": directory / "uploads",
            "mail_server": HOST,
            "mail_port": self.mail_server.port,
            "mail_use_tls": False,
        }
        self.settings = Settings(**variables)
        environment = {name.upper(): str(value) for name, value in variables.items()}
        listener = stack.enter_context(socket.create_server((HOST, 0)))
        super().__init__(environment, directory, listener)

        self.http_client = stack.enter_context(create_http_client(self.base_url))
        stack.callback(self.delete_redis_keys)
        # With a timeout, gunicorn would replace a worker that is suspended or slow to boot.
        self.gunicorn = self.start_gunicorn(f"--workers={WORKER_COUNT}", "--timeout=0")
        stack.callback(kill_process_tree, self.gunicorn)

    def close(self):
        self.stack.close()

    def wait_until_ready(self):
        """Wait until each worker reports that it is ready, and receives events."""
        self.http_client.get("/health")
        wait_until(lambda: len(self.list_workers()) == WORKER_COUNT)
        for worker_index in range(WORKER_COUNT):
            with self.select_worker(worker_index):
                wait_until(lambda: self.http_client.get("/health/ready").is_success)
                # A worker subscribes at its first handshake, even if it refuses it.
                with suppress(ConnectionRefusedError):
                    connect_socket(self.base_url, auth={})
        self.wait_for_subscribers()

    def wait_for_subscribers(self):
        channel = f"{self.settings.redis_key_prefix}events"
        wait_until(lambda: self.redis.pubsub_numsub(channel)[0][1] == WORKER_COUNT)

    def wait_for_log(self, pattern):
        wait_until(lambda: re.search(pattern, self.log_path.read_text()))

    def get_readiness(self):
        response = self.http_client.get("/health/ready")
        return response.status_code, response.json().get("message")

    def list_workers(self):
        return sorted(self.gunicorn.children(), key=lambda worker: worker.pid)

    @contextmanager
    def select_worker(self, worker_index):
        """Suspend the other worker, so that this one accepts every new connection."""
        other_worker = self.list_workers()[1 - worker_index]
        other_worker.suspend()
        try:
            yield
        finally:
            other_worker.resume()

    def kill_workers(self):
        workers = self.list_workers()
        for worker in workers:
            worker.kill()
        wait_until(lambda: not any(worker.is_running() for worker in workers))

    def delete_redis_keys(self):
        for key in self.redis.scan_iter(f"{self.settings.redis_key_prefix}*"):
            self.redis.delete(key)


def create_http_client(base_url):
    # A connection that is kept alive would stay with one worker.
    limits = httpx.Limits(max_keepalive_connections=0)
    return httpx.Client(
        base_url=base_url, timeout=WAIT_TIMEOUT_SECONDS, limits=limits, trust_env=False
    )
