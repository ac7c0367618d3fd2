import re


def get_natural_sort_key(text: str) -> list[str | int]:
    """Sort digit runs by value and ignore case, so that "Room 2" precedes "room 10"."""
    parts = re.split(r"(\d+)", text.casefold())
    return [int(part) if part.isdecimal() else part for part in parts]
