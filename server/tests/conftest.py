# A module is listed before the modules that import it, so that pytest rewrites its assertions.
pytest_plugins = [
    "tests.support.clock",
    "tests.support.database",
    "tests.support.inbox",
    "tests.support.application",
    "tests.support.records",
    "tests.support.clients",
    "tests.support.server_process",
    "tests.support.sign_in",
]
