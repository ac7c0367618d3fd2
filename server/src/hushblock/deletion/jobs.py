from hushblock.jobs.runner import Job

JOBS: list[Job] = []
