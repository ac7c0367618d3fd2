import pytest

from hushblock.deletion.jobs import process_deletion_requests
from hushblock.deletion.models import DeletionRequest
from hushblock.devices.models import Device
from hushblock.lock_sessions.models import LockSession
from hushblock.organisations.models import Organisation
from hushblock.rate_limits.service import hash_subject
from tests.support.database import TABLE_NAMES
from tests.support.personal_data import create_records_about_member, find_tables_containing
from tests.support.responses import get_error

TABLES_WITHOUT_PERSONAL_DATA = {"block", "job_run", "organisation", "roster", "schedule"}


@pytest.fixture
def run_deletion_job(run_job_function, factory):
    """Run the job and return the status of the only request."""

    async def run_and_get_status():
        await run_job_function(process_deletion_requests)
        return (await factory.get_record(DeletionRequest)).status

    return run_and_get_status


@pytest.fixture
async def personal_values(factory, sign_in_page, organisation, other_organisation, member, admin):
    await create_records_about_member(factory, organisation, member, admin)
    await factory.create_roster(other_organisation, emails=[member.email])
    await sign_in_page.sign_in_with_code(member.email)
    await sign_in_page.fetch_verification_token(member.email, is_password_reset=True)
    await sign_in_page.request_code(member.email)
    device = await factory.get_record(Device, member_id=member.id)
    email_hash = hash_subject(factory.context, member.email)
    return [member.email, email_hash, member.display_name, member.id, member.account_id, device.id]


async def test_personal_values_occur_in_every_table_with_personal_data(
    member_client, context, personal_values
):
    """A new table fails this until the fixture fills it or it is declared to hold no such data."""
    await member_client.post("/deletion")

    table_names = await find_tables_containing(context, personal_values)

    assert table_names == set(TABLE_NAMES) - TABLES_WITHOUT_PERSONAL_DATA


async def test_deletion_leaves_nothing_about_the_person_in_any_table(
    member_client, run_deletion_job, context, personal_values
):
    await member_client.post("/deletion")

    await run_deletion_job()

    assert await find_tables_containing(context, personal_values) == set()


async def test_deletion_keeps_other_members_history(
    member_client, run_deletion_job, factory, admin, personal_values
):
    await member_client.post("/deletion")

    await run_deletion_job()

    assert (await factory.get_record(LockSession)).member_id == admin.id


async def test_deletion_is_confirmed_by_one_email(account_client, run_deletion_job, account, inbox):
    await account_client.post("/deletion")

    await run_deletion_job()
    await run_deletion_job()

    [message] = inbox.list_messages(account.email)
    assert message["Subject"] == "Your Hushblock data has been deleted"


async def test_deleted_members_device_gets_401_not_member_removed(
    member_client, device_client, run_deletion_job, admin
):
    await member_client.post("/deletion")

    await run_deletion_job()

    assert get_error(await device_client.get("/releases/pending")) == (401, "invalid_token")


async def test_deletion_waits_while_a_lock_is_active(
    member_client, run_deletion_job, factory, device, block
):
    await factory.create_lock_session(device, block)

    await member_client.post("/deletion")

    assert await run_deletion_job() == "received"


async def test_waiting_deletion_is_done_once_the_lock_has_ended(
    member_client, run_deletion_job, factory, device, block, clock
):
    lock_session = await factory.create_lock_session(device, block)
    await member_client.post("/deletion")
    await run_deletion_job()

    await factory.update_record(lock_session, ended_at=clock.now, end_reason="tap")

    assert await run_deletion_job() == "done"


async def test_deletion_is_retried_after_an_smtp_outage(account_client, run_deletion_job, inbox):
    await account_client.post("/deletion")
    inbox.smtp_reply = "451 Try again later"

    status_during_outage = await run_deletion_job()
    inbox.reset_state()

    assert (status_during_outage, await run_deletion_job()) == ("received", "done")


async def test_undeliverable_confirmation_delays_deletion_by_one_day_at_most(
    account_client, run_deletion_job, inbox, clock
):
    await account_client.post("/deletion")
    inbox.smtp_reply = "550 No such mailbox"
    clock.advance_time(days=1)

    assert await run_deletion_job() == "done"


async def test_organisation_is_deleted_with_its_last_member(
    admin_client, run_deletion_job, factory
):
    await admin_client.post("/deletion")

    await run_deletion_job()

    assert await factory.list_records(Organisation) == []


async def test_last_administrators_deletion_waits_if_someone_has_joined_since(
    admin_client, run_deletion_job, factory, organisation
):
    await admin_client.post("/deletion")
    await factory.create_member(organisation)

    assert await run_deletion_job() == "received"
