async def test_no_schema_has_a_secret_or_hash_field(anonymous_client):
    schemas = (await anonymous_client.get("/openapi.json")).json()["components"]["schemas"]

    names = {name.lower() for schema in schemas.values() for name in schema.get("properties", {})}

    assert "payload" in names
    assert [name for name in names if "secret" in name or name.endswith("hash")] == []
