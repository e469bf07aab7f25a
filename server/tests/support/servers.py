import json
import os
import socket
import subprocess
import sys
import time
from contextlib import ExitStack, contextmanager
from pathlib import Path

import httpx2
from websockets.sync.client import connect

TIMEOUT_SECONDS = 60
SERVER_COMMAND = [sys.executable, "-m", "uvicorn", "prelift.main:create_app", "--factory"]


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


class ServerProcess:
    """A uvicorn process. The test owns its socket, so a restart keeps the address."""

    def __init__(self, settings, log_file=None, **overrides):
        values = {
            **settings.model_dump(include={"database_url", "photo_directory", "smtp_host"}),
            "jwt_secret": settings.jwt_secret.get_secret_value(),
            **overrides,
        }
        self._variables = {name.upper(): str(value) for name, value in values.items()}
        self._log_file = log_file
        self._listener = create_listener()
        self.client = create_http_client(self._listener)

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_):
        self.kill()
        self.client.close()
        self._listener.close()

    def start(self):
        """Return at once. Requests wait in the socket's backlog until the process accepts them."""
        descriptor = self._listener.fileno()
        self._process = subprocess.Popen(
            [*SERVER_COMMAND, f"--fd={descriptor}"],
            cwd=Path(__file__).parents[2],
            env=os.environ | self._variables,
            pass_fds=[descriptor],
            stdout=self._log_file,
            stderr=self._log_file,
        )

    def kill(self):
        self._process.kill()
        self._process.wait()


@contextmanager
def run_server_processes(settings, process_count, **overrides):
    """Start uvicorn processes on the same database, and yield an HTTP client for each."""
    with ExitStack() as stack:
        clients = [
            stack.enter_context(ServerProcess(settings, **overrides)).client
            for _ in range(process_count)
        ]
        for client in clients:
            client.get("/health").raise_for_status()
        yield clients


@contextmanager
def open_live_socket(client, first_message):
    url = client.base_url.copy_with(scheme="ws", path="/live")
    with connect(str(url), proxy=None) as websocket:
        websocket.send(first_message)
        yield websocket


def receive_event(websocket):
    return json.loads(websocket.recv(TIMEOUT_SECONDS))
