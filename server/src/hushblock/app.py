import gc
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from hushblock.api import API_TITLE, API_VERSION, api_router
from hushblock.clock import Clock, get_utc_now
from hushblock.context import create_context
from hushblock.error_handlers import register_error_handlers
from hushblock.events.listener import run_event_broker
from hushblock.jobs.registry import ALL_JOBS
from hushblock.jobs.runner import Job, schedule_jobs
from hushblock.logs import configure_logging
from hushblock.middleware.body_size_limit import BodySizeLimitMiddleware
from hushblock.middleware.default_headers import DefaultHeadersMiddleware
from hushblock.panel import mount_panel
from hushblock.security_headers import build_security_headers
from hushblock.settings import Settings
from hushblock.sign_in.pages import mount_sign_in_assets
from hushblock.sign_in.router import router as sign_in_router

# Thousands of open streams and queued requests make a full collection slow, so collect less often
# than Python 3.11's default of every 700 allocations.
GC_ALLOCATION_THRESHOLD = 50_000


def create_app(
    settings: Settings | None = None, clock: Clock = get_utc_now, jobs: Sequence[Job] = ALL_JOBS
) -> FastAPI:
    configure_logging()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    context = create_context(settings or Settings(), clock)

    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with run_event_broker(context.settings.database_url) as event_broker:
            app.state.event_broker = event_broker
            with schedule_jobs(jobs, context):
                yield
        await context.engine.dispose()

    # The interactive documentation pages are disabled because they load scripts from a CDN.
    app = FastAPI(
        title=API_TITLE, version=API_VERSION, lifespan=lifespan, docs_url=None, redoc_url=None
    )
    app.state.context = context
    app.include_router(api_router)
    app.include_router(sign_in_router)
    mount_sign_in_assets(app)
    mount_panel(app, context.settings.panel_directory)
    register_error_handlers(app)
    register_middleware(app, context.settings)
    return app


def register_middleware(app: FastAPI, settings: Settings) -> None:
    """The middleware that is added last is the outermost."""
    app.add_middleware(BodySizeLimitMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After"],
    )
    app.add_middleware(DefaultHeadersMiddleware, headers=build_security_headers(settings))
