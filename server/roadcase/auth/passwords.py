from passlib.context import CryptContext

# Plain bcrypt refuses a password that has over 72 bytes or a NUL.
_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    return _context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. Without a hash it fails after the same work, so timing reveals nothing."""
    if password_hash is None:
        _context.dummy_verify()
        return False
    return _context.verify(password, password_hash)
