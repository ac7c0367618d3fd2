"""The Larsen family: a parent and a child, with dinner and homework routines."""

from datetime import time, timedelta

from dev.seed.lock_sessions import generate_history
from dev.seed.records import (
    SeedContext,
    build_block,
    build_login_account,
    create_devices,
    create_members,
    save_records,
)

from hushblock.members.models import MemberRole
from hushblock.organisations.models import Organisation, OrganisationType
from hushblock.schedules.models import Schedule


async def seed_family(context: SeedContext) -> None:
    family = Organisation(
        name="The Larsens",
        type=OrganisationType.FAMILY,
        timezone=str(context.now.tzinfo),
        invite_code="F4M7LYH2",
        created_at=context.now - timedelta(days=35),
    )
    await save_records(context, [family])

    dinner_table = build_block(family, "Dinner table")
    homework_desk = build_block(family, "Homework desk")
    bedside = build_block(family, "Bedside", default_lock_minutes=9 * 60)
    await save_records(context, [dinner_table, homework_desk, bedside])

    dinner = Schedule(
        organisation_id=family.id,
        block_id=dinner_table.id,
        weekdays=[1, 2, 3, 4, 5, 6, 7],
        start_time=time(18, 30),
        end_time=time(19, 30),
    )
    homework = Schedule(
        organisation_id=family.id,
        block_id=homework_desk.id,
        weekdays=[1, 2, 3, 4],
        start_time=time(16, 0),
        end_time=time(17, 30),
    )
    await save_records(context, [dinner, homework])

    parents = await create_members(
        context, family, [build_login_account(family, "parent")], MemberRole.ADMIN
    )
    children = await create_members(context, family, [build_login_account(family, "child")])
    parent_device, child_device = await create_devices(context, parents + children)
    context.db_session.add_all(generate_history(context, parent_device, [dinner]))
    context.db_session.add_all(generate_history(context, child_device, [dinner, homework]))
