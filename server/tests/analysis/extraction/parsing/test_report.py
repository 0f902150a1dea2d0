from hypothesis import given, seed, settings
from hypothesis import strategies as st

from tests.support.text_pages import parse_text

FRAGMENT_TEXT = (
    "Glucose|Sodium|pH|Nitrite|Белок|Result|Previous|Range|Units|Test|Male:|Women|Age|Normal|High|H|L|negative|не|"
    "5.1|140|1,250|0|-3|<|<0.5|>60|3.5-5.1|2-3|1+|1:64|-|+|*|(|)|:|[|]|%|mg/dL|10^9/L|/hpf|up to|18-60 years|"
    "12.03.2024|03/04/25|29.02.52|Collected:|DOB:|08:30|....|²|7¿| |  |    |        |\n|\n|\n|\n"
)
FRAGMENTS = FRAGMENT_TEXT.split("|")
page_texts = st.lists(st.sampled_from(FRAGMENTS), max_size=60).map(" ".join)


@seed(9)
@settings(max_examples=300)
@given(st.lists(page_texts, min_size=1, max_size=2), st.booleans())
def test_any_arrangement_of_report_words_gives_well_formed_rows(texts, is_ocr):
    for row in parse_text(*texts, is_ocr=is_ocr).rows:
        assert row.printed_name
        assert (row.value is None) != (row.text_value is None)
