"""The API with stand-in services, the browser preview's CORS policy and dev-only routes."""

from fastapi.middleware.cors import CORSMiddleware

from dev.account_router import router as account_router
from dev.mailer import router as mailer_router
from dev.oidc_provider import OidcProvider, create_oidc_app
from dev.sample_syllabus.router import router as sample_syllabus_router
from dev.services import create_dev_services
from dev.settings import LOOPBACK_ORIGIN_PATTERN, OIDC_PATH, DevSettings
from sundue.app import create_app
from sundue.user_scope import SYNC_REVISION_HEADER

settings = DevSettings()
app = create_app(create_dev_services(settings))
app.include_router(account_router)
app.include_router(mailer_router)
app.mount(OIDC_PATH, create_oidc_app(OidcProvider(issuer_url=settings.api_url + OIDC_PATH)))
app.include_router(sample_syllabus_router)
app.add_middleware(
    CORSMiddleware,
    allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=[SYNC_REVISION_HEADER, "Retry-After"],
)
