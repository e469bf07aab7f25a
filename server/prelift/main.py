import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic.alias_generators import to_camel

from prelift.accounts.router import router as accounts_router
from prelift.auth.router import router as auth_router
from prelift.check_sessions.router import router as check_sessions_router
from prelift.checklists.router import router as checklists_router
from prelift.core.body_limit import BodyLimitMiddleware
from prelift.core.cache_control import NoStoreMiddleware
from prelift.core.database import create_session_factory
from prelift.core.engine import STATEMENT_TIMEOUT_SECONDS, create_database_engine
from prelift.core.error_handlers import add_error_handlers
from prelift.core.errors import ErrorResponse
from prelift.core.log_redaction import install_log_redaction
from prelift.core.settings import Settings
from prelift.dashboard.router import router as dashboard_router
from prelift.defect_mail.router import router as defect_mail_router
from prelift.defects.router import router as defects_router
from prelift.health.router import router as health_router
from prelift.history.router import router as history_router
from prelift.jobs.scheduler import create_scheduler
from prelift.live.hub import LiveHub
from prelift.live.listener import run_listener
from prelift.live.router import router as live_router
from prelift.members.router import router as members_router
from prelift.organisations.router import router as organisations_router
from prelift.password_reset.router import router as password_reset_router
from prelift.photos.router import router as photos_router
from prelift.questions.router import router as questions_router
from prelift.starter_checklists.router import router as starter_checklists_router
from prelift.trucks.router import router as trucks_router

# With Python's default, collections took up to a fifth of the time of a long list.
GC_ALLOCATION_THRESHOLD = 50_000

ROUTERS = (
    health_router,
    check_sessions_router,
    history_router,
    photos_router,
    trucks_router,
    checklists_router,
    questions_router,
    defects_router,
    dashboard_router,
    auth_router,
    accounts_router,
    organisations_router,
    members_router,
    password_reset_router,
    starter_checklists_router,
    defect_mail_router,
    live_router,
)


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    settings.photo_directory.mkdir(parents=True, exist_ok=True)
    engine = create_database_engine(settings.database_url, STATEMENT_TIMEOUT_SECONDS)
    app.state.session_factory = create_session_factory(engine)
    app.state.autocommit_session_factory = create_session_factory(
        engine.execution_options(isolation_level="AUTOCOMMIT")
    )
    app.state.live_hub = LiveHub()
    listener = asyncio.create_task(run_listener(settings.database_url, app.state.live_hub))
    app.state.scheduler = create_scheduler(app.state.session_factory, settings)
    app.state.scheduler.start()
    # Long lists trigger full collections, which would otherwise scan every imported module.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    try:
        yield
    finally:
        app.state.scheduler.shutdown()
        listener.cancel()
        await asyncio.wait([listener])
        await engine.dispose()


def create_api() -> FastAPI:
    """Create the routes and error handling, which need no settings."""
    app = FastAPI(
        title="Prelift",
        version="0.2.0",
        lifespan=manage_resources,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: to_camel(route.name),
        redirect_slashes=False,
        # The documentation pages load scripts from a CDN.
        docs=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    """Create the server. `settings` defaults to the environment."""
    settings = settings or Settings()
    install_log_redaction()
    app = create_api()
    app.state.settings = settings
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
        )
    return app
