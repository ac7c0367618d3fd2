import socket

LOOPBACK_HOST = "127.0.0.1"


def find_free_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]
