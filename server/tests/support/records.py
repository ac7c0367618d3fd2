import pytest

from tests.support.factories import Factory


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
async def account(factory):
    """An account with no membership."""
    return await factory.create_account(display_name="Noah Silva")


@pytest.fixture
async def organisation(factory):
    return await factory.create_organisation()


@pytest.fixture
async def member(factory, organisation):
    return await factory.create_member(organisation)


@pytest.fixture
async def staff(factory, organisation):
    return await factory.create_member(organisation, display_name="Sam Turner", role="staff")


@pytest.fixture
async def admin(factory, organisation):
    return await factory.create_member(organisation, display_name="Alex Reid", role="admin")


@pytest.fixture
async def removed_member(factory, organisation, clock):
    return await factory.create_member(organisation, display_name="Rory Bell", removed_at=clock.now)


@pytest.fixture
async def device(factory, member):
    return await factory.create_device(member)


@pytest.fixture
async def block(factory, organisation):
    return await factory.create_block(organisation)


@pytest.fixture
async def other_organisation(factory):
    return await factory.create_organisation(name="Hilltop Academy")


@pytest.fixture
async def other_admin(factory, other_organisation):
    return await factory.create_member(other_organisation, display_name="Olga Novak", role="admin")
