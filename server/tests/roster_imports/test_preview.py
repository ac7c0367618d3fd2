import pytest

from hushblock.rosters.models import Roster
from tests.roster_imports.helpers import CSV, EXPECTED_SUMMARY


async def preview_csv(client, text, **form):
    files = {"file": ("roster.csv", text.encode("cp1252"))}
    return await client.post("/admin/roster-imports/preview", files=files, data=form)


async def test_preview_counts_rows(admin_client):
    response = await preview_csv(admin_client, CSV)

    assert response.json()["summary"] == EXPECTED_SUMMARY


async def test_preview_stores_nothing(admin_client, factory):
    (await preview_csv(admin_client, CSV)).raise_for_status()

    assert await factory.list_records(Roster) == []


async def test_preview_lists_problem_rows(admin_client):
    response = await preview_csv(admin_client, CSV)

    assert response.json()["problemRows"] == [
        {
            "rowNumber": 6,
            "email": "leo",
            "rosterName": "10A",
            "displayName": "Leo Martin",
            "problem": "This isn't an email address like name@example.com.",
        }
    ]


async def test_preview_offers_unknown_headings_for_mapping(admin_client):
    preview = (await preview_csv(admin_client, "Classe;Courriel\n6A;lea@example.com")).json()

    assert (preview["columns"], preview["summary"]) == (["Classe", "Courriel"], None)


@pytest.mark.parametrize(("name", "expected_code_page"), [("Zoë", "cp1252"), ("Zoe", None)])
async def test_preview_reports_assumed_code_page(admin_client, name, expected_code_page):
    response = await preview_csv(admin_client, f"Email,Class,Name\nzoe@example.com,9B,{name}")

    assert response.json()["codePage"] == expected_code_page
