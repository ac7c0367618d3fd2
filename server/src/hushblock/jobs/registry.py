from hushblock.auth.jobs import JOBS as AUTH_JOBS
from hushblock.deletion.jobs import JOBS as DELETION_JOBS
from hushblock.lock_sessions.jobs import JOBS as LOCK_SESSION_JOBS
from hushblock.organisations.jobs import JOBS as ORGANISATION_JOBS

ALL_JOBS = (*LOCK_SESSION_JOBS, *DELETION_JOBS, *AUTH_JOBS, *ORGANISATION_JOBS)
