import pytest

from plainlab.export.tables import format_cell, render_csv


@pytest.mark.parametrize("text", ["=A1", "+1+1", "-2+3", "@SUM(A1)", " =A1", "\uff1dA1"])
def test_cell_that_starts_like_a_formula_is_escaped(text):
    assert format_cell(text) == f"'{text}"


@pytest.mark.parametrize("separator", [";", "\t", "\n"])
def test_formula_after_a_separator_of_another_locale_is_escaped(separator):
    assert format_cell(f"note{separator}=A1") == f"note{separator}'=A1"


@pytest.mark.parametrize(
    ("value", "expected"),
    [("-2.5", "-2.5"), (-3, "-3"), ("15 - 150", "15 - 150"), (None, ""), (True, "true"), (["a", "b"], "a, b")],
)
def test_other_values_are_written_plainly(value, expected):
    assert format_cell(value) == expected


def test_table_is_utf8_with_a_byte_order_mark():
    assert render_csv([{"name": "Ферритин, S"}], ["name"]).decode() == '\ufeffname\r\n"Ферритин, S"\r\n'
