from sqlalchemy import select

from dev.logins import seed_logins
from plainlab.catalog.analytes import get_analyte
from plainlab.reports.models import ResultValue


def test_every_demo_value_is_in_the_catalog(resources):
    seed_logins(resources)
    with resources.open_session() as session:
        codes = set(session.scalars(select(ResultValue.analyte_code)))
    assert "ferritin" in codes
    assert [code for code in codes if get_analyte(code) is None] == []
