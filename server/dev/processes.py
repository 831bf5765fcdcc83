"""Runs gunicorn and Celery as in production, on a loopback port, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable
from contextlib import suppress
from pathlib import Path
from typing import TypeVar

import psutil

HOST = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.05

ResultT = TypeVar("ResultT")


class ProcessLauncher:
    """`listener` queues each call until a worker has booted, also across a restart."""

    def __init__(
        self, environment: dict[str, str], directory: Path, listener: socket.socket
    ) -> None:
        self.directory = directory
        self.listener = listener
        self.base_url = f"http://{HOST}:{listener.getsockname()[1]}"
        self.environment = {"PUBLIC_URL": self.base_url, **environment}
        self.log_path = directory / "server.log"

    def start_gunicorn(self, *arguments: str) -> psutil.Popen:
        return self.start_process(
            "gunicorn",
            "--config=python:staffroom.gunicorn_config",
            f"--bind=fd://{self.listener.fileno()}",
            "--no-control-socket",
            *arguments,
        )

    def start_celery(self, *arguments: str) -> psutil.Popen:
        return self.start_process(
            "celery", "--app=staffroom.worker", "worker", "--concurrency=2", *arguments
        )

    def start_process(self, module: str, *arguments: str) -> psutil.Popen:
        # Only libpq's variables are inherited, so that no real mail server or gateway is called.
        inherited = {name: value for name, value in os.environ.items() if name.startswith("PG")}
        with self.log_path.open("a") as log_file:
            return psutil.Popen(
                [sys.executable, "-m", module, *arguments],
                cwd=self.directory,
                env={**inherited, **self.environment, "PGAPPNAME": module},
                pass_fds=[self.listener.fileno()],
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )


def kill_process_tree(parent: psutil.Popen) -> None:
    if parent.poll() is not None:
        return
    # A running parent would replace its children.
    parent.suspend()
    for process in [*parent.children(recursive=True), parent]:
        with suppress(psutil.NoSuchProcess):
            process.kill()
    parent.wait()


def wait_until(predicate: Callable[[], ResultT]) -> ResultT:
    """Call `predicate` until its result is truthy, and return that result."""
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate={predicate} is false after {WAIT_TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result
