"""The production API: `uvicorn sundue.main:app`."""

from sundue.app import create_app
from sundue.production.json_logging import configure_logging
from sundue.production.middleware import RequestLogMiddleware, SecurityHeadersMiddleware
from sundue.production.services import create_services
from sundue.production.settings import load_settings

configure_logging()
api = create_app(create_services(load_settings()))
# Middleware added with `add_middleware` would not see the response to an unhandled exception.
app = RequestLogMiddleware(SecurityHeadersMiddleware(api))
