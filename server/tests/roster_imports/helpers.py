from hushblock.roster_imports.roster_file import parse_roster_file
from hushblock.roster_imports.schemas import CodePage, ColumnMapping


def parse_csv(text, *, encoding="utf-8", code_page=CodePage.WESTERN, **columns):
    return parse_roster_file(text.encode(encoding), code_page, ColumnMapping(**columns))


def get_valid_rows(roster_file):
    return [
        (row.email, row.roster_name, row.display_name)
        for row in roster_file.rows
        if row.problem is None
    ]
