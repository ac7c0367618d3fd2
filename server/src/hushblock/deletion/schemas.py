from datetime import datetime

from hushblock.deletion.models import DeletionStatus
from hushblock.schemas import ResponseSchema


class DeletionReceipt(ResponseSchema):
    requested_at: datetime
    status: DeletionStatus
