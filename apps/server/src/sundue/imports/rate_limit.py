from datetime import timedelta

from sundue.auth.dependencies import SignInDep
from sundue.rate_limits.service import RateLimit, enforce_rate_limits
from sundue.services import ServicesDep

JOB_RATE_LIMIT = RateLimit("import_jobs", max_count=60, window=timedelta(hours=1))


def enforce_job_rate_limit(sign_in: SignInDep, services: ServicesDep) -> None:
    """Count an upload or a retry, each of which occupies a worker."""
    enforce_rate_limits(services, {JOB_RATE_LIMIT: sign_in.user_id})
