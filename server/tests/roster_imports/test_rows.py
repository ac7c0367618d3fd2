import pytest

from tests.roster_imports.helpers import get_valid_rows, parse_csv


@pytest.mark.parametrize(
    ("header", "row"),
    [
        ("Name,Team,Work email", "Ava Chen,9B,ava@example.com"),
        ("Surname,Forename,Form,Email address", "Chen,Ava,9B,ava@example.com"),
        ("Name,Surname,Class,Email", "Ava,Chen,9B,ava@example.com"),
        ("Full name,Last name,Class,Email", "Ava Chen,Chen,9B,ava@example.com"),
        ("Class name,Student name,Parent email,Email", "9B,Ava Chen,p@example.com,ava@example.com"),
    ],
)
def test_detects_columns_by_heading(header, row):
    assert get_valid_rows(parse_csv(f"{header}\n{row}")) == [("ava@example.com", "9B", "Ava Chen")]


def test_name_is_optional():
    roster_file = parse_csv("Email,Class\nava@example.com,9B")

    assert get_valid_rows(roster_file) == [("ava@example.com", "9B", "")]


@pytest.mark.parametrize(
    ("row", "expected_cause"),
    [
        (",9B,Ava", "email address is missing"),
        ("ava@example,9B,Ava", "isn't an email address"),
        ("ava@example.com", "class or team is missing"),
        (f"ava@example.com,{'x' * 41},Ava", "class or team is longer than 40"),
        (f"ava@example.com,9B,{'x' * 81}", "name is longer than 80"),
        ("ava@example.com,9B,A\x1bva", "control characters"),
        ("ava@example.com,9B,Chen, Ava", "more cells than the headings"),
    ],
)
def test_problem_names_cause(row, expected_cause):
    [parsed_row] = parse_csv(f"Email,Class,Name\n{row}").rows

    assert expected_cause in parsed_row.problem


def test_row_numbers_match_spreadsheet():
    text = 'Title\n\nEmail,Class,Name\na@example.com,9B,"Two\nlines"\n\nb@example.com,9B,Ben'

    assert [row.row_number for row in parse_csv(text).rows] == [4, 6]
