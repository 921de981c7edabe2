"""Subqueries that nest related rows as JSON, so that one statement reads a whole response."""

from typing import Any

from sqlalchemy import JSON, ColumnElement, Select, func, literal_column, select

from swath.models import Base


def select_json_list(statement: Select[*tuple[Any, ...]], *, parent: type[Base]) -> ColumnElement[Any]:
    """Return the rows of `statement`, which refers to the outer `parent` row, as an array of objects."""
    rows = statement.correlate(parent).subquery()
    array = func.coalesce(func.json_agg(rows.table_valued()), literal_column("'[]'"), type_=JSON)
    return select(array).scalar_subquery()


def select_json_object(statement: Select[*tuple[Any, ...]], *, parent: type[Base]) -> ColumnElement[Any]:
    """Return the only row of `statement` as an object, or NULL if there is none."""
    rows = statement.correlate(parent).subquery()
    return select(func.to_json(rows.table_valued(), type_=JSON)).scalar_subquery()
