from hushblock.auth.models import Account
from hushblock.settings import Settings


def can_create_organisation(settings: Settings, account: Account) -> bool:
    creators = {creator.lower() for creator in settings.organisation_creators}
    return "*" in creators or account.email in creators
