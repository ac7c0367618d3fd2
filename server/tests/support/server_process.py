import asyncio
import os
import sys

import pytest

from hushblock.clock import get_utc_now
from tests.support.network import LOOPBACK_HOST, find_free_port
from tests.support.polling import wait_until

UVICORN_COMMAND = [sys.executable, "-m", "uvicorn", "hushblock.app:create_app", "--factory"]


class ServerProcess:
    """One uvicorn worker on the test database, with the system clock and scheduled jobs."""

    def __init__(self, environment, log_directory):
        self.environment = environment
        self.port = find_free_port()
        self.url = f"http://{LOOPBACK_HOST}:{self.port}"
        self.log_path = log_directory / f"server-{self.port}.log"

    async def start_process(self):
        with self.log_path.open("w") as log_file:
            self.process = await asyncio.create_subprocess_exec(
                *UVICORN_COMMAND,
                f"--port={self.port}",
                env={**os.environ, **self.environment},
                stdout=log_file,
                stderr=log_file,
            )
        await wait_until(self.is_listening, timeout_seconds=60)

    async def kill_process(self):
        if self.process.returncode is None:
            self.process.kill()
        await self.process.wait()

    def is_listening(self):
        assert self.process.returncode is None, self.read_log()
        return "Uvicorn running on" in self.read_log()

    def read_log(self):
        return self.log_path.read_text()


@pytest.fixture
async def start_server(app, server_environment, clock, tmp_path):
    """Start a `ServerProcess`. Sets `clock` to the system time, so that new rows are current."""
    clock.now = get_utc_now()
    servers = []

    async def start_with_environment(**overrides):
        server = ServerProcess(server_environment | overrides, tmp_path)
        servers.append(server)
        await server.start_process()
        return server

    yield start_with_environment
    for server in servers:
        await server.kill_process()
