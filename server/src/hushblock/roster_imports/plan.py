"""Compares a file's rows with the stored rosters. The preview and the import share the result."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID, uuid4

from hushblock.roster_imports.schemas import RosterImportRow, RosterImportSummary
from hushblock.rosters.entries import NewRosterEntry
from hushblock.rosters.service import get_roster_key, validate_roster_count


@dataclass(frozen=True)
class ImportPlan:
    new_roster_names: dict[UUID, str]
    new_entries: list[NewRosterEntry]
    summary: RosterImportSummary


def build_import_plan(
    rows: Sequence[RosterImportRow],
    stored_roster_ids: dict[str, UUID],
    stored_emails: dict[UUID, Sequence[str]],
) -> ImportPlan:
    """`stored_roster_ids` is keyed by `get_roster_key`, and `stored_emails` by roster id."""
    roster_ids = dict(stored_roster_ids)
    entry_keys = {
        (roster_id, email) for roster_id, emails in stored_emails.items() for email in emails
    }
    valid_rows = [row for row in rows if row.problem is None]
    new_roster_names = {}
    new_entries = []

    for row in valid_rows:
        roster_key = get_roster_key(row.roster_name)
        roster_id = roster_ids.get(roster_key)
        if roster_id is None:
            roster_id = roster_ids[roster_key] = uuid4()
            new_roster_names[roster_id] = row.roster_name
        if (roster_id, row.email) not in entry_keys:
            entry_keys.add((roster_id, row.email))
            new_entries.append(NewRosterEntry(roster_id, row.email, row.display_name or None))

    validate_roster_count(len(roster_ids))
    summary = RosterImportSummary(
        new_roster_count=len(new_roster_names),
        new_entry_count=len(new_entries),
        unchanged_count=len(valid_rows) - len(new_entries),
        problem_count=len(rows) - len(valid_rows),
    )
    return ImportPlan(new_roster_names, new_entries, summary)
