import gc
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from sundue.accounts.router import router as accounts_router
from sundue.assignments.router import router as assignments_router
from sundue.auth.provider_router import router as provider_router
from sundue.auth.router import router as auth_router
from sundue.courses.item_router import router as course_items_router
from sundue.courses.router import router as courses_router
from sundue.error_handlers import register_error_handlers
from sundue.errors import ErrorResponse, declare_errors
from sundue.events.router import router as events_router
from sundue.health import router as health_router
from sundue.imports.router import router as imports_router
from sundue.rewards.router import router as rewards_router
from sundue.services import Services
from sundue.sync.listener import NotificationListener
from sundue.sync.router import router as sync_router
from sundue.sync.schemas import AuthenticateFrame, ServerFrame
from sundue.tutor.router import router as tutor_router

MAX_BODY_BYTES = 1024 * 1024
GZIP_LEVEL = 5

COMMON_RESPONSES = declare_errors(400, 413, 422, 503)
# Starlette refuses an excessive Content-Length in plain text, outside the error handlers.
COMMON_RESPONSES[413]["content"]["text/plain"] = {"schema": {"type": "string"}}

# Routes are matched in order, and the pull is the most frequent request.
ROUTERS = [
    sync_router,
    auth_router,
    provider_router,
    accounts_router,
    courses_router,
    course_items_router,
    assignments_router,
    events_router,
    rewards_router,
    imports_router,
    tutor_router,
    health_router,
]


class SundueApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        """Add the schemas that no route's signature names: errors and WebSocket frames."""
        document = super().openapi()
        _, extra_schemas = models_json_schema(
            [
                (ErrorResponse, "validation"),
                (AuthenticateFrame, "validation"),
                (ServerFrame, "serialization"),
            ],
            ref_template="#/components/schemas/{model}",
        )
        document["components"]["schemas"].update(extra_schemas["$defs"])
        return document


def create_app(services: Services) -> FastAPI:
    app = _create_api()
    app.state.services = services
    app.state.notification_listener = NotificationListener(services.database)
    return app


def build_openapi_document() -> dict[str, Any]:
    return _create_api().openapi()


def _create_api() -> FastAPI:
    app = SundueApi(
        title="Sundue",
        version="1",
        description="Each write of synced rows answers with a `Sync-Revision` header.",
        openapi_url=None,
        lifespan=_manage_lifespan,
        max_body_size=MAX_BODY_BYTES,
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router, responses=COMMON_RESPONSES)
    return app


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    # A large pull triggers a full garbage collection. Without the freeze, traversing the objects
    # of every imported module takes as long as reading the rows.
    gc.freeze()
    async with (
        app.state.notification_listener.run_in_background(),
        aclosing(app.state.services.chat_model),
    ):
        yield
    gc.unfreeze()
