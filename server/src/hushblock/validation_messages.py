from pydantic_core import ErrorDetails

MESSAGE_TEMPLATES = {
    "missing": "Fill in this field.",
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use at most {max_length} characters.",
    "too_short": "Add at least {min_length}.",
    "too_long": "Add at most {max_length} at a time.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
    "value_error": "{error}",
}


def format_validation_message(details: ErrorDetails) -> str:
    """Reword the Pydantic errors that a user can cause by filling in a form."""
    parameters = details.get("ctx", {})
    is_empty = details["type"] == "string_too_short" and parameters["min_length"] == 1
    template = MESSAGE_TEMPLATES.get("missing" if is_empty else details["type"])
    return template.format(**parameters) if template else details["msg"]
