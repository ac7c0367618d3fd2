from typing import Any

from sqlalchemy import Select

# For a statement whose rows are read by column name.
AnySelect = Select[*tuple[Any, ...]]
