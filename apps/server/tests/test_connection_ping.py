import time

import pytest
from sqlalchemy import select

from sundue.connection_ping import MAX_UNCHECKED_IDLE_SECONDS
from sundue.database import Database
from tests.database_proxy import run_database_proxy


@pytest.fixture
def proxy(database):
    with run_database_proxy(database.libpq_url) as proxy:
        yield proxy


@pytest.fixture
def proxied_database(proxy):
    database = Database(proxy.database_url)
    yield database
    database.engine.dispose()


def select_one(database):
    with database.begin() as session:
        return session.scalar(select(1))


def test_connection_that_broke_while_idle_is_replaced(proxy, proxied_database):
    select_one(proxied_database)
    proxy.is_cut = True
    time.sleep(2 * MAX_UNCHECKED_IDLE_SECONDS)
    proxy.is_cut = False

    assert select_one(proxied_database) == 1
