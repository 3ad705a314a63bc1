import hmac


def compute_keyed_hash(secret: str, *, context: str, value: str) -> bytes:
    """Return an HMAC of `value`. `context` separates the uses of one `secret`."""
    return hmac.digest(secret.encode(), f"{context}:{value}".encode(), "sha256")
