"""SQL expressions that compare people's names regardless of letter case and accents."""

from typing import Annotated

from pydantic import Field
from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, func, literal, true

from hushblock.fields import MAX_EMAIL_LENGTH, NormalisedText

COMBINING_MARKS_PATTERN = "[\u0300-\u036f]"

SearchText = Annotated[str, Field(max_length=MAX_EMAIL_LENGTH), NormalisedText]


def fold_text(text: SQLColumnExpression[str]) -> ColumnElement[str]:
    # Without its schema, NORMALIZE is parsed as a keyword and refuses a bound parameter.
    decomposed = func.pg_catalog.normalize(text, "NFD")
    return func.lower(func.regexp_replace(decomposed, COMBINING_MARKS_PATTERN, "", "g"), type_=Text)


def build_search_filter(text: SQLColumnExpression[str], search: str) -> ColumnElement[bool]:
    """Match if `text` contains every word of `search`."""
    # strpos, unlike LIKE, has no wildcard characters.
    offsets = [func.strpos(fold_text(text), fold_text(literal(word))) for word in search.split()]
    return and_(true(), *(offset > 0 for offset in offsets))
