from datetime import timedelta

from hushblock.jobs.runner import Job
from hushblock.lock_sessions.estimated_ends import close_overdue_sessions

JOBS = [Job(close_overdue_sessions, timedelta(minutes=1))]
