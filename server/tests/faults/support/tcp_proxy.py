import asyncio
import socket
from contextlib import closing, suppress
from threading import Thread

from dev.processes import HOST

CHUNK_BYTES = 64 * 1024


class TcpProxy:
    """Forwards a loopback port to `upstream_address`, and simulates that server's outages."""

    def __init__(self, upstream_address):
        self.upstream_address = upstream_address
        self.listener = bind_socket(0)
        self.port = self.listener.getsockname()[1]
        self.server = None
        self.connection_tasks = set()
        self.is_responsive = asyncio.Event()
        self.is_resetting = False
        self.reset_count = 0
        self.loop = asyncio.new_event_loop()
        self.thread = Thread(target=self.loop.run_forever, daemon=True)
        self.thread.start()
        self.set_state("running")

    def set_state(self, state):
        """`stopped` refuses connections, `resetting` closes each one, and `hung` sends nothing."""
        asyncio.run_coroutine_threadsafe(self.apply_state(state), self.loop).result()

    def close(self):
        self.set_state("stopped")
        self.loop.call_soon_threadsafe(self.loop.stop)
        self.thread.join()
        self.loop.close()
        self.listener.close()

    async def apply_state(self, state):
        self.is_resetting = state == "resetting"
        if state == "hung":
            self.is_responsive.clear()
        else:
            self.is_responsive.set()

        if state == "stopped" and self.server:
            self.server.close()
            # A bound socket refuses connections, and keeps the port from other processes.
            self.server, self.listener = None, bind_socket(self.port)
        elif state != "stopped" and not self.server:
            self.server = await asyncio.start_server(self.accept_connection, sock=self.listener)

        if state in ("stopped", "resetting"):
            for task in self.connection_tasks:
                task.cancel()
            await asyncio.gather(*self.connection_tasks, return_exceptions=True)

    def accept_connection(self, reader, writer):
        if self.is_resetting or not self.server:
            self.reset_count += 1
            writer.close()
            return
        task = asyncio.create_task(self.forward_connection(reader, writer))
        self.connection_tasks.add(task)
        task.add_done_callback(self.connection_tasks.discard)

    async def forward_connection(self, reader, writer):
        with closing(writer):
            upstream_reader, upstream_writer = await asyncio.open_connection(*self.upstream_address)
            await asyncio.gather(
                self.copy_stream(reader, upstream_writer), self.copy_stream(upstream_reader, writer)
            )

    async def copy_stream(self, reader, writer):
        # A killed process resets its connection.
        with closing(writer), suppress(ConnectionError):
            while chunk := await reader.read(CHUNK_BYTES):
                await self.is_responsive.wait()
                writer.write(chunk)
                await writer.drain()


def bind_socket(port):
    bound_socket = socket.socket()
    bound_socket.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
    bound_socket.bind((HOST, port))
    return bound_socket
