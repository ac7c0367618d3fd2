"""Recognises a roster file's columns by their headings."""

import re
from collections.abc import Sequence

from hushblock.roster_imports.schemas import ColumnMapping

# Headings are compared in lower case, with letters only. An earlier one is preferred.
EMAIL_HEADINGS = ("email", "emailaddress", "emailid", "mail")
ROSTER_HEADINGS = (
    "class",
    "classname",
    "team",
    "teamname",
    "roster",
    "group",
    "form",
    "tutorgroup",
    "reggroup",
    "homeroom",
    "section",
    "department",
)
FULL_NAME_HEADINGS = ("fullname", "displayname")
NAME_HEADINGS = ("firstname", "givenname", "forename", "name", "student", "pupil")
LAST_NAME_HEADINGS = ("lastname", "familyname", "surname")

IGNORED_PREFIX = re.compile(r"^(student|pupil|employee|member|school|work)(?=.)")


def detect_column_mapping(headings: Sequence[str]) -> ColumnMapping:
    keys = [normalise_heading(heading) for heading in headings]
    mapping = ColumnMapping(
        email_column=find_column(keys, EMAIL_HEADINGS),
        roster_column=find_column(keys, ROSTER_HEADINGS),
        name_column=find_column(keys, FULL_NAME_HEADINGS),
    )
    if mapping.name_column is None:
        mapping.name_column = find_column(keys, NAME_HEADINGS)
        mapping.last_name_column = find_column(keys, LAST_NAME_HEADINGS)
    return mapping


def get_mapped_columns(mapping: ColumnMapping) -> list[int]:
    return list(mapping.model_dump(exclude_none=True).values())


def normalise_heading(heading: str) -> str:
    return IGNORED_PREFIX.sub("", re.sub(r"[^a-z]", "", heading.lower()))


def find_column(keys: list[str], known_headings: Sequence[str]) -> int | None:
    return next((keys.index(heading) for heading in known_headings if heading in keys), None)
