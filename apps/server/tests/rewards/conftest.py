from datetime import UTC, datetime

import pytest


@pytest.fixture(autouse=True)
def server_time(time_machine):
    """Sets the server's clock after every completion in these tests, so that none is clamped."""
    time_machine.move_to(datetime(2026, 12, 1, 17, tzinfo=UTC))
