import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from hushblock.errors import ApiError
from hushblock.roster_imports.csv_table import MAX_FILE_BYTES, MAX_ROWS, read_csv_table
from hushblock.roster_imports.schemas import CodePage
from tests.roster_imports.helpers import get_valid_rows, parse_csv

CSV = "Email,Class,Name\nzoe@example.com,9B,Zoë Núñez\nsoren@example.com,6ème,Søren O'Neill\n"
EXPECTED_ROWS = [
    ("zoe@example.com", "9B", "Zoë Núñez"),
    ("soren@example.com", "6ème", "Søren O'Neill"),
]
VARIANTS = {
    "semicolons": CSV.replace(",", ";"),
    "tabs": CSV.replace(",", "\t"),
    "spaces around cells": CSV.replace(",", " , "),
    "CRLF": CSV.replace("\n", "\r\n"),
    "CR": CSV.replace("\n", "\r"),
    "no final newline": CSV.rstrip(),
    "empty rows": "\n" + CSV.replace("\n", "\n,,\n\n"),
    "trailing delimiters": CSV.replace("\n", ",\n"),
    "quoted cells": '"' + CSV.rstrip().replace(",", '","').replace("\n", '"\n"') + '"',
    "title": "Class list, autumn\nExported by;office@example.com\n\n" + CSV.replace(",", ";"),
    "vertical bars": CSV.replace(",", "|"),
    "separator hint": "sep=;\n" + CSV.replace(",", ";"),
    "upper case": CSV.replace("Email,Class", "E-MAIL,CLASS").replace("zoe@ex", "ZOE@EX"),
    "decomposed accents": CSV.replace("ë", "e\u0308"),
    "non-breaking spaces": CSV.replace(" ", "\u00a0"),
}


@pytest.mark.parametrize("text", VARIANTS.values(), ids=VARIANTS)
def test_layout_variant_gives_same_rows(text):
    assert get_valid_rows(parse_csv(text)) == EXPECTED_ROWS


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_encoding_gives_same_rows(encoding):
    assert get_valid_rows(parse_csv(CSV, encoding=encoding)) == EXPECTED_ROWS


@pytest.mark.parametrize(
    ("code_page", "name"),
    [
        (CodePage.CENTRAL_EUROPEAN, "Żaneta Świątek"),
        (CodePage.CYRILLIC, "Юлия Шишкина"),
        (CodePage.MACINTOSH, "Zoë Müller"),
    ],
)
def test_reads_chosen_code_page(code_page, name):
    text = f"Email,Class,Name\na@example.com,9B,{name}"

    [row] = parse_csv(text, encoding=code_page, code_page=code_page).rows

    assert row.display_name == name


def test_commas_in_semicolon_file_stay_in_their_cells():
    roster_file = parse_csv("Nom, prénom;Classe;Courriel\nRoy, Léa;6A;lea@example.com")

    assert roster_file.table.headings == ["Nom, prénom", "Classe", "Courriel"]


@pytest.mark.parametrize("title", ["Liste;;", '"Liste";"";""'])
def test_finds_unknown_headings_below_title(title):
    roster_file = parse_csv(f"{title}\nCourriel;Classe;Nom\nlea@example.com;6A;Roy, Léa")

    assert roster_file.table.headings == ["Courriel", "Classe", "Nom"]


def test_file_without_header_keeps_first_row():
    roster_file = parse_csv(CSV.partition("\n")[2], email_column=0, roster_column=1, name_column=2)

    assert get_valid_rows(roster_file) == EXPECTED_ROWS


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        pytest.param(" \n", "is empty", id="empty"),
        pytest.param("Email,Class\n", "no rows", id="header only"),
        pytest.param("Email\na@example.com", "column of class", id="one column"),
        pytest.param("PK\x03\x04\x00\x00", "save it as “CSV UTF-8”", id="workbook"),
        pytest.param(CSV.replace("Zoë", '"Zoë'), "Row 2", id="unclosed quote"),
        pytest.param("Email,Class\n" + "a,b\n" * (MAX_ROWS + 1), "50,000 rows", id="row limit"),
        pytest.param(CSV.replace("Name", "," * 200), "200 columns", id="column limit"),
        pytest.param("x" * (MAX_FILE_BYTES + 1), "5 MB", id="size limit"),
    ],
)
def test_refusal_names_cause(text, expected_cause):
    with pytest.raises(ApiError) as error:
        parse_csv(text)

    assert expected_cause in error.value.body.message


def test_accepts_exactly_max_rows():
    table = read_csv_table(b"Email,Class\n" + b"a,b\n" * MAX_ROWS, CodePage.WESTERN)

    assert len(table.rows) == MAX_ROWS


@settings(derandomize=True, deadline=None, max_examples=300)
@given(st.lists(st.sampled_from(["Email", "Class", "a@example.com", *",;\t|\"' \r\né"])))
def test_any_text_is_read_or_refused(tokens):
    try:
        table = parse_csv("".join(tokens)).table
    except ApiError:
        return

    assert table.headings
    assert table.rows
