from datetime import datetime

from sqlmodel import Field

from hushblock.tables import Record


class JobRun(Record, table=True):
    """The latest successful run of a job, on any worker."""

    __tablename__ = "job_run"

    job_name: str = Field(primary_key=True)
    started_at: datetime
