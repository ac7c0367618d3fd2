import re
from datetime import time
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field, PlainSerializer, WithJsonSchema

from hushblock.blocks.models import MAX_ACTIVE_BLOCKS
from hushblock.schemas import RequestSchema, ResponseSchema

TIME_OF_DAY_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"


def parse_time_of_day(value: object) -> time:
    if not isinstance(value, str) or not re.fullmatch(TIME_OF_DAY_PATTERN, value):
        raise ValueError("Enter a time from 00:00 to 23:59.")
    return time.fromisoformat(value)


def format_time_of_day(value: time) -> str:
    return value.isoformat("minutes")


def normalise_weekdays(weekdays: list[int]) -> list[int]:
    if not weekdays:
        raise ValueError("Choose at least one day.")
    return sorted(set(weekdays))


TimeOfDayInput = Annotated[
    time,
    BeforeValidator(parse_time_of_day),
    WithJsonSchema({"type": "string", "pattern": TIME_OF_DAY_PATTERN}),
]
TimeOfDayOutput = Annotated[time, PlainSerializer(format_time_of_day)]
Weekdays = Annotated[
    list[Annotated[int, Field(ge=1, le=7)]],
    Field(max_length=7, description="1 is Monday and 7 is Sunday."),
    AfterValidator(normalise_weekdays),
]


class ScheduleInput(RequestSchema):
    weekdays: Weekdays
    start_time: TimeOfDayInput
    end_time: TimeOfDayInput


class SchedulesCopy(RequestSchema):
    target_block_ids: list[UUID] = Field(min_length=1, max_length=MAX_ACTIVE_BLOCKS)


class ScheduleInterval(ResponseSchema):
    """The weekly interval `[startTime, endTime)`, as "HH:mm" in the organisation's timezone."""

    weekdays: Weekdays
    start_time: TimeOfDayOutput
    end_time: TimeOfDayOutput
    timezone: str


class SchedulePublic(ScheduleInterval):
    id: UUID
    block_id: UUID


class ScheduleList(ResponseSchema):
    items: list[SchedulePublic]
