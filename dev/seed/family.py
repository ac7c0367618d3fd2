"""The Larsen family: a parent and a child, with dinner and homework routines."""

from datetime import time

from dev.seed.lock_sessions import generate_history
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

from hushblock.members.models import MemberRole
from hushblock.organisations.models import OrganisationType


async def seed_family(context: SeedContext) -> None:
    family = await create_organisation(
        context, "The Larsens", OrganisationType.FAMILY, invite_code="F4M7LYH2", age_days=35
    )

    dinner_table = build_block(family, "Dinner table")
    homework_desk = build_block(family, "Homework desk")
    bedside = build_block(family, "Bedside", default_lock_minutes=9 * 60)
    await save_records(context, [dinner_table, homework_desk, bedside])

    dinner = build_schedule(dinner_table, [1, 2, 3, 4, 5, 6, 7], time(18, 30), time(19, 30))
    homework = build_schedule(homework_desk, [1, 2, 3, 4], time(16, 0), time(17, 30))
    await save_records(context, [dinner, homework])

    parents = await create_members(
        context, family, [build_login_account(family, "parent")], MemberRole.ADMIN
    )
    children = await create_members(context, family, [build_login_account(family, "child")])
    parent_device, child_device = await create_devices(context, parents + children)
    context.db_session.add_all(generate_history(context, parent_device, [dinner]))
    context.db_session.add_all(generate_history(context, child_device, [dinner, homework]))
