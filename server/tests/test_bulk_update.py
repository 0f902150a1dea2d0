from decimal import Decimal

import pytest
from sqlalchemy import select

from plainlab.bulk_update import BulkUpdate
from plainlab.enums import Flag
from plainlab.reports.models import ResultValue
from plainlab.trends.scales import ChartScale
from tests.support.results import add_results, build_ferritin


@pytest.fixture(autouse=True)
def report(account):
    return add_results(account, "2026-06-01", build_ferritin("11"), build_ferritin("12"))


def load_values(resources):
    with resources.open_read_session() as session:
        return session.scalars(select(ResultValue).order_by(ResultValue.position)).all()


def update_values(resources, *changes):
    """Apply each mapping of `changes` to the value at the same position."""
    with resources.open_session() as session:
        bulk_update = BulkUpdate(ResultValue)
        values = session.scalars(select(ResultValue).order_by(ResultValue.position))
        for value, columns in zip(values, changes, strict=False):
            bulk_update.assign_values(value, columns)
        bulk_update.execute(session)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("ref_label", 'a "b", {c} \\ %s\n\nд'),
        ("ref_label", "NULL"),
        ("ref_label", ""),
        ("ref_label", None),
        ("ref_low", Decimal("15.0")),
        ("flag", Flag.HIGH),
        ("chart_scale", ChartScale("printed:x", 0.1)),
        ("chart_scale", None),
    ],
)
def test_value_is_stored_exactly(resources, name, value):
    update_values(resources, {name: value})
    assert repr(getattr(load_values(resources)[0], name)) == repr(value)


def test_record_keeps_a_column_that_only_another_record_changes(resources):
    update_values(resources, {"ref_label": "first"}, {"rank": 99})
    assert [value.ref_label for value in load_values(resources)] == ["first", "15–150"]
