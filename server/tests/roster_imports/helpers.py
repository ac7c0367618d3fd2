from hushblock.roster_imports.roster_file import parse_roster_file
from hushblock.roster_imports.schemas import CodePage, ColumnMapping

CSV = """Email,Class,Name
ava@example.com,9B,Ava Chen
ava@example.com,Choir,Ava Chen
noah@example.com,9b,Noah Silva
NOAH@example.com,9B,Noah Silva
leo,10A,Leo Martin
"""
EXPECTED_SUMMARY = {"newRosterCount": 2, "newEntryCount": 3, "unchangedCount": 1, "problemCount": 1}


def parse_csv(text, *, encoding="utf-8", code_page=CodePage.WESTERN, **columns):
    return parse_roster_file(text.encode(encoding), code_page, ColumnMapping(**columns))


def get_valid_rows(roster_file):
    return [
        (row.email, row.roster_name, row.display_name)
        for row in roster_file.rows
        if row.problem is None
    ]
