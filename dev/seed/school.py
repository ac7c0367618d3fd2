"""Riverside School: six classes, a teacher, a timetable and a lesson in progress."""

from datetime import time
from itertools import islice

from dev.seed.lock_sessions import build_active_lesson, generate_history
from dev.seed.records import (
    SeedContext,
    build_block,
    build_login_account,
    build_schedule,
    create_devices,
    create_members,
    create_organisation,
    save_records,
)
from dev.seed.students import generate_student_accounts

from hushblock.auth.models import Account
from hushblock.blocks.models import BlockStatus
from hushblock.devices.models import Device
from hushblock.members.models import MemberRole
from hushblock.organisations.models import Organisation, OrganisationType
from hushblock.rosters.models import Roster, RosterEntry, RosterStaff
from hushblock.schedules.models import Schedule

TEST_LOGIN_CLASS_NAME = "Class 9B"
OTHER_CLASS_SIZES = {
    "Class 7A": 28,
    "Class 8A": 26,
    "Class 9A": 27,
    "Class 10A": 22,
    "Class 11A": 18,
}
TEST_LOGIN_CLASSMATE_COUNT = 23
ROOM_LABELS = ["Science Lab 2", "Room 14", "Art studio", "Music room"]
SCHOOL_WEEKDAYS = [1, 2, 3, 4, 5]
LESSON_TIMES = [
    (time(8, 0), time(8, 55)),
    (time(9, 0), time(10, 0)),
    (time(10, 20), time(11, 20)),
    (time(14, 0), time(15, 0)),
]


async def seed_school(context: SeedContext) -> None:
    school = await create_organisation(
        context, "Riverside School", OrganisationType.SCHOOL, invite_code="K7MQ4XP2", age_days=45
    )
    administrator_account = build_login_account(school, "administrator")
    await create_members(context, school, [administrator_account], MemberRole.ADMIN)
    schedules = await create_blocks_and_schedules(context, school)

    student_accounts = generate_student_accounts(context, school)
    classmates = list(islice(student_accounts, TEST_LOGIN_CLASSMATE_COUNT))
    await seed_test_login_class(context, school, classmates, schedules)
    for class_name, class_size in OTHER_CLASS_SIZES.items():
        accounts = list(islice(student_accounts, class_size))
        await create_roster(context, school, class_name, accounts)
        await create_students(context, school, accounts, schedules)


async def seed_test_login_class(
    context: SeedContext, school: Organisation, classmates: list[Account], schedules: list[Schedule]
) -> None:
    student = build_login_account(school, "student")
    non_member = build_login_account(school, "nonMember")
    await save_records(context, [non_member])
    roster = await create_roster(
        context, school, TEST_LOGIN_CLASS_NAME, [student, non_member, *classmates]
    )

    teacher_account = build_login_account(school, "teacher")
    [teacher] = await create_members(context, school, [teacher_account], MemberRole.STAFF)
    await save_records(context, [RosterStaff(roster_id=roster.id, member_id=teacher.id)])

    # The student's test login starts unlocked, so that the first tap in the preview locks it.
    _, *classmate_devices = await create_students(
        context, school, [student, *classmates], schedules
    )
    await save_records(context, build_active_lesson(context, classmate_devices, schedules[0]))


async def create_blocks_and_schedules(context: SeedContext, school: Organisation) -> list[Schedule]:
    rooms = [build_block(school, label) for label in ROOM_LABELS]
    unscheduled_blocks = [
        build_block(school, "Library", default_lock_minutes=60),
        build_block(school, "Study hall"),
        build_block(school, "Old gym", status=BlockStatus.RETIRED),
    ]
    schedules = [
        build_schedule(room, SCHOOL_WEEKDAYS, start_time, end_time)
        for room in rooms
        for start_time, end_time in LESSON_TIMES
    ]
    await save_records(context, rooms + unscheduled_blocks)
    await save_records(context, schedules)
    return schedules


async def create_roster(
    context: SeedContext, school: Organisation, name: str, accounts: list[Account]
) -> Roster:
    roster = Roster(organisation_id=school.id, name=name)
    entries = [
        RosterEntry(
            organisation_id=school.id,
            roster_id=roster.id,
            email=account.email,
            display_name=account.display_name,
        )
        for account in accounts
    ]
    await save_records(context, [roster])
    await save_records(context, entries)
    return roster


async def create_students(
    context: SeedContext, school: Organisation, accounts: list[Account], schedules: list[Schedule]
) -> list[Device]:
    """Create one class's members and devices, with a month of lessons on a shared timetable."""
    timetable = [
        context.random.choice(
            [schedule for schedule in schedules if schedule.start_time == start_time]
        )
        for start_time, _ in LESSON_TIMES
    ]
    devices = await create_devices(context, await create_members(context, school, accounts))
    for device in devices:
        context.db_session.add_all(generate_history(context, device, timetable))
    return devices
