import pytest

from dev.identity_providers import create_identity_providers
from tests.auth.builders import EMAIL
from tests.builders import create_user


@pytest.fixture
def identity_providers(oidc_provider):
    return create_identity_providers(
        public_url="http://testserver", issuer_url=oidc_provider.issuer_url
    )


@pytest.fixture
def user(database):
    return create_user(database, email=EMAIL)
