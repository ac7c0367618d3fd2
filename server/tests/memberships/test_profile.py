async def test_profile_of_a_new_account_has_no_membership(account_client, account):
    response = await account_client.get("/me")

    assert response.json() == {
        "account": {"id": str(account.id), "email": account.email, "displayName": "Noah Silva"},
        "membership": None,
        "removedMembership": None,
        "deletionRequestedAt": None,
        "canCreateOrganisation": False,
    }


async def test_profile_describes_the_membership(member_client, member, organisation):
    response = await member_client.get("/me")

    assert response.json()["membership"] == {
        "memberId": str(member.id),
        "role": "member",
        "exemptPackageLimit": 0,
        "organisation": {
            "id": str(organisation.id),
            "name": "Riverside School",
            "type": "school",
            "timezone": "Europe/London",
            "retentionMonths": 13,
        },
    }


async def test_profile_reports_a_removal(removed_member_client, removed_member):
    profile = (await removed_member_client.get("/me")).json()

    assert profile["membership"] is None
    assert profile["removedMembership"] == {
        "memberId": str(removed_member.id),
        "organisationName": "Riverside School",
    }


async def test_profile_reports_a_deletion_request(member_client):
    await member_client.post("/deletion")

    response = await member_client.get("/me")

    assert response.json()["deletionRequestedAt"] == "2027-01-04T09:00:00Z"
