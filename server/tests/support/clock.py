from datetime import UTC, datetime, timedelta

import pytest

# A Monday, when Europe/London is at UTC+0.
NOW = datetime(2027, 1, 4, 9, 0, tzinfo=UTC)
FAR_FUTURE = datetime(2200, 1, 1, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = NOW

    def __call__(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


@pytest.fixture(scope="session")
def clock():
    return FakeClock()


@pytest.fixture(autouse=True)
def reset_clock(clock):
    clock.now = NOW
