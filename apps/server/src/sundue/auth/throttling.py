"""The rate limits of the routes that need no token.

A campus shares a few IP addresses, so the tight limits are per email address.
"""

from datetime import timedelta

from sundue.rate_limits.service import RateLimit, enforce_rate_limits, reset_rate_limit
from sundue.services import Services

SIGN_INS_PER_EMAIL_AND_IP = RateLimit("sign_ins_per_email_and_ip", 10, timedelta(minutes=15))
SIGN_INS_PER_EMAIL = RateLimit("sign_ins_per_email", 100, timedelta(hours=1))
SIGN_INS_PER_IP = RateLimit("sign_ins_per_ip", 600, timedelta(minutes=1))
HOURLY_CODES_PER_EMAIL = RateLimit("hourly_codes_per_email", 5, timedelta(hours=1))
DAILY_CODES_PER_EMAIL = RateLimit("daily_codes_per_email", 15, timedelta(days=1))
CODES_PER_IP = RateLimit("codes_per_ip", 500, timedelta(minutes=10))


def count_password_attempt(services: Services, *, email: str, ip_address: str) -> None:
    enforce_rate_limits(
        services,
        {
            SIGN_INS_PER_EMAIL_AND_IP: f"{email} {ip_address}",
            SIGN_INS_PER_EMAIL: email,
            SIGN_INS_PER_IP: ip_address,
        },
    )


def reset_password_attempts(services: Services, *, email: str, ip_address: str) -> None:
    reset_rate_limit(services, SIGN_INS_PER_EMAIL_AND_IP, f"{email} {ip_address}")
    reset_rate_limit(services, SIGN_INS_PER_EMAIL, email)


def count_provider_attempt(services: Services, *, ip_address: str) -> None:
    enforce_rate_limits(services, {SIGN_INS_PER_IP: ip_address})


def count_code_request(services: Services, *, email: str, ip_address: str) -> None:
    enforce_rate_limits(
        services,
        {HOURLY_CODES_PER_EMAIL: email, DAILY_CODES_PER_EMAIL: email, CODES_PER_IP: ip_address},
    )
