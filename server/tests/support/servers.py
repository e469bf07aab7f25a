import os
import socket
import subprocess
import sys
import time
from contextlib import ExitStack, contextmanager
from pathlib import Path

import httpx2

TIMEOUT_SECONDS = 60


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"predicate is still false after {TIMEOUT_SECONDS} s"
        time.sleep(0.05)


def create_listener():
    return socket.create_server(("127.0.0.1", 0))


def create_http_client(listener):
    host, port = listener.getsockname()
    return httpx2.Client(base_url=f"http://{host}:{port}", timeout=TIMEOUT_SECONDS, trust_env=False)


@contextmanager
def run_server_processes(settings, process_count, **overrides):
    """Start uvicorn processes on the same database, and yield an HTTP client for each."""
    values = {
        **settings.model_dump(include={"database_url", "photo_directory", "smtp_host"}),
        "jwt_secret": settings.jwt_secret.get_secret_value(),
        **overrides,
    }
    environment = os.environ | {name.upper(): str(value) for name, value in values.items()}
    command = [sys.executable, "-m", "uvicorn", "prelift.main:create_app", "--factory"]
    with ExitStack() as stack:
        clients = []
        for _ in range(process_count):
            with create_listener() as listener:
                process = subprocess.Popen(
                    [*command, f"--fd={listener.fileno()}", "--log-level=warning"],
                    cwd=Path(__file__).parents[2],
                    env=environment,
                    pass_fds=[listener.fileno()],
                )
                stack.enter_context(process)
                stack.callback(process.terminate)
                clients.append(stack.enter_context(create_http_client(listener)))
        for client in clients:
            client.get("/health").raise_for_status()
        yield clients
