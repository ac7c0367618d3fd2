"""SQL expressions that compare people's names regardless of letter case and accents."""

from sqlalchemy import ColumnElement, Text, and_, func, literal, true
from sqlalchemy.sql.expression import SQLColumnExpression
from sqlmodel import col

from hushblock.members.models import Member

COMBINING_MARKS_PATTERN = "[\u0300-\u036f]"


def fold_text(text: SQLColumnExpression[str]) -> ColumnElement[str]:
    decomposed = func.pg_catalog.normalize(text, "NFD")
    return func.lower(func.regexp_replace(decomposed, COMBINING_MARKS_PATTERN, "", "g"), type_=Text)


def build_search_filter(search: str) -> ColumnElement[bool]:
    """Match a member whose name or email address contains every word of `search`."""
    searched_text = fold_text(col(Member.display_name) + " " + col(Member.email))
    # strpos, unlike LIKE, has no wildcard characters.
    conditions = [
        func.strpos(searched_text, fold_text(literal(word))) > 0 for word in search.split()
    ]
    return and_(true(), *conditions)
