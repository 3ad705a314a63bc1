"""The test logins. The seeded ones have the password DEV_PASSWORD."""

from functools import cache

from sundue.auth.passwords import hash_password

DEV_PASSWORD = "sundue-dev-password"

# A semester of five courses, dated relative to the day on which it was seeded.
STUDENT_EMAIL = "student@example.com"
# No courses.
EMPTY_EMAIL = "empty@example.com"
# 60 courses and 3,000 assignments.
LARGE_EMAIL = "large@example.com"
# The default user of "Continue with campus account". It has no password and is not seeded.
PROVIDER_EMAIL = "campus@example.com"


@cache
def get_dev_password_hash() -> str:
    return hash_password(DEV_PASSWORD)
