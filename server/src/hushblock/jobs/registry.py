from hushblock.lock_sessions.jobs import JOBS as LOCK_SESSION_JOBS

ALL_JOBS = (*LOCK_SESSION_JOBS,)
