"""Generates accounts with distinct, invented names."""

from collections.abc import Iterator
from itertools import product

from dev.seed.records import SeedContext

from hushblock.auth.models import Account
from hushblock.organisations.models import Organisation

# fmt: off
GIVEN_NAMES = [
    "Aisha", "Amir", "Ava", "Chloé", "Diego", "Elif", "Ethan", "Freya", "Hana", "Isaac", "Jonas",
    "Kofi", "Leo", "Lucía", "Mateo", "Mei", "Nina", "Omar", "Priya", "Ravi", "Sofia", "Tomás",
    "Yusuf", "Zoë",
]
FAMILY_NAMES = [
    "Adeyemi", "Becker", "Chen", "Dubois", "García", "Haddad", "Ito", "Jensen", "Kaya", "Kowalski",
    "Martin", "Nair", "Novak", "O'Brien", "Patel", "Rossi", "Singh", "Weber",
]
# fmt: on


def generate_student_accounts(context: SeedContext, school: Organisation) -> Iterator[Account]:
    names = list(product(GIVEN_NAMES, FAMILY_NAMES))
    context.random.shuffle(names)
    for student_number, (given_name, family_name) in enumerate(names, start=1001):
        yield Account(
            email=f"s{student_number}@riverside.example",
            display_name=f"{given_name} {family_name}",
            created_at=school.created_at,
        )
