import pytest

from dev.identity_providers import create_identity_providers
from sundue.auth import passwords
from tests.auth.builders import EMAIL, PASSWORD
from tests.builders import create_user

MIN_BCRYPT_ROUNDS = 4


@pytest.fixture(autouse=True)
def fast_password_hashing(monkeypatch):
    context = passwords._context.copy(bcrypt_sha256__rounds=MIN_BCRYPT_ROUNDS)
    monkeypatch.setattr(passwords, "_context", context)


@pytest.fixture
def identity_providers(oidc_provider):
    return create_identity_providers(
        public_url="http://testserver", issuer_url=oidc_provider.issuer_url
    )


@pytest.fixture
def user(database):
    return create_user(database, email=EMAIL, password_hash=passwords.hash_password(PASSWORD))
