"""The fixtures that the tests of sign-in and of account deletion share."""

import pytest

from dev.mailer import EMAIL_CODE
from tests.auth.builders import EMAIL, request_code
from tests.local_servers import run_oidc_provider


@pytest.fixture(scope="session")
def shared_oidc_provider():
    with run_oidc_provider() as provider:
        yield provider


@pytest.fixture
def oidc_provider(shared_oidc_provider):
    """A loopback issuer whose user has EMAIL, verified."""
    shared_oidc_provider.claims = {"email": EMAIL}
    return shared_oidc_provider


@pytest.fixture
def receive_code(anonymous_client, mailer, run_pending_tasks):
    """Requests a code, and returns it from the email."""

    def request_and_read_code(purpose, email=EMAIL):
        request_code(anonymous_client, purpose, email).raise_for_status()
        run_pending_tasks()
        return EMAIL_CODE.search(mailer.sent_emails[-1].body).group()

    return request_and_read_code
