def get_error(response):
    """Return the status and the error code, to compare in one assertion."""
    return response.status_code, response.json().get("code")
