"""Statements that return rows as JSON, so that one round trip reads a whole nested response."""

from typing import Any

from sqlalchemy import ColumnElement, Select, Subquery, Text, cast, func, literal_column, select

from swath.models import Base

AnySelect = Select[*tuple[Any, ...]]


def aggregate_rows(rows: Subquery) -> ColumnElement[Any]:
    return func.coalesce(func.json_agg(rows.table_valued()), literal_column("'[]'"))


def select_json_text(statement: AnySelect) -> Select[str]:
    """Select the rows of `statement` as the text of a JSON array, which Pydantic parses in one call."""
    return select(cast(aggregate_rows(statement.subquery()), Text))


def select_json_list(statement: AnySelect, *, parent: type[Base]) -> ColumnElement[Any]:
    """Return the rows of `statement`, which refers to the outer `parent` row, as an array of objects."""
    return select(aggregate_rows(statement.correlate(parent).subquery())).scalar_subquery()


def select_json_object(statement: AnySelect, *, parent: type[Base]) -> ColumnElement[Any]:
    """Return the only row of `statement` as an object, or NULL if there is none."""
    return select(func.to_json(statement.correlate(parent).subquery().table_valued())).scalar_subquery()
