import unicodedata

from passlib.context import CryptContext

# Plain bcrypt ignores everything after a password's 72nd byte.
_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    return _context.hash(_normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Takes as long for `password_hash=None`, so the duration does not reveal an account."""
    return _context.verify(_normalize_password(password), password_hash)


def _normalize_password(password: str) -> str:
    """Keyboards encode the same accented letter as different code points."""
    return unicodedata.normalize("NFKC", password)
