import os
import shutil
import subprocess
from pathlib import Path
from uuid import uuid4

from tests.support.servers import create_listener


def find_binary_directory():
    """Debian's pg_config can belong to a client-only version, so its layout is searched too."""
    directories = sorted(Path("/usr/lib/postgresql").glob("*/bin"), reverse=True)
    if shutil.which("pg_config"):
        result = subprocess.run(["pg_config", "--bindir"], capture_output=True, text=True)
        directories.insert(0, Path(result.stdout.strip()))
    for directory in directories:
        if (directory / "initdb").exists():
            return directory
    raise FileNotFoundError("initdb is in neither `pg_config --bindir` nor /usr/lib/postgresql")


class PostgresCluster:
    """A PostgreSQL server in `directory`, on a free loopback port, that a test may stop."""

    def __init__(self, directory):
        with create_listener() as listener:
            host, port = listener.getsockname()
        self.password = uuid4().hex
        self.url = f"postgresql://prelift:{self.password}@{host}:{port}/postgres"
        self._directory = directory
        self._binary_directory = find_binary_directory()
        self._is_running = False
        # PostgreSQL refuses to run as root.
        self._user = "nobody" if os.geteuid() == 0 else None

        password_path = directory / "password"
        password_path.write_text(self.password)
        if self._user:
            for path in (directory, password_path):
                shutil.chown(path, self._user)
        self._run_program(
            "initdb",
            "--username=prelift",
            f"--pwfile={password_path}",
            "--auth=scram-sha-256",
            "--encoding=UTF8",
            "--no-locale",
            "--no-sync",
        )
        (directory / "data" / "postgresql.auto.conf").write_text(
            f"listen_addresses = '{host}'\nport = {port}\nunix_socket_directories = ''\n"
        )

    def start(self):
        if not self._is_running:
            self._run_program("pg_ctl", "--log=postgresql.log", "start")
            self._is_running = True

    def stop(self, mode="fast"):
        """The mode "immediate" is a crash: the next start replays the write-ahead log."""
        if self._is_running:
            self._run_program("pg_ctl", f"--mode={mode}", "stop")
            self._is_running = False

    def _run_program(self, name, *arguments):
        subprocess.run(
            [self._binary_directory / name, "--pgdata=data", *arguments],
            cwd=self._directory,
            user=self._user,
            check=True,
        )
