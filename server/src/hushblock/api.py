from fastapi import APIRouter

from hushblock.audit.router import router as audit_router
from hushblock.auth.router import router as auth_router
from hushblock.blocks.router import router as blocks_router
from hushblock.deletion.router import router as deletion_router
from hushblock.devices.router import router as devices_router
from hushblock.error_handlers import ERROR_RESPONSES
from hushblock.health import router as health_router
from hushblock.live_locks.router import router as live_locks_router
from hushblock.lock_sessions.router import router as lock_sessions_router
from hushblock.members.router import router as members_router
from hushblock.memberships.router import router as memberships_router
from hushblock.organisations.router import router as organisations_router
from hushblock.releases.router import router as releases_router
from hushblock.reports.router import router as reports_router
from hushblock.roster_imports.router import router as roster_imports_router
from hushblock.rosters.router import router as rosters_router
from hushblock.schedules.router import router as schedules_router

API_TITLE = "Hushblock"
API_VERSION = "1.0.0"

# The operation id becomes the function name in the generated client.
api_router = APIRouter(
    responses=ERROR_RESPONSES, generate_unique_id_function=lambda route: route.name
)

# Routes are matched in order, so the ones that phones call most often come first.
api_router.include_router(lock_sessions_router)
api_router.include_router(releases_router)
api_router.include_router(blocks_router)
api_router.include_router(devices_router)
api_router.include_router(auth_router)
api_router.include_router(memberships_router)
api_router.include_router(organisations_router)
api_router.include_router(deletion_router)
api_router.include_router(live_locks_router)
api_router.include_router(reports_router)
api_router.include_router(schedules_router)
api_router.include_router(members_router)
api_router.include_router(rosters_router)
api_router.include_router(roster_imports_router)
api_router.include_router(audit_router)
api_router.include_router(health_router)
