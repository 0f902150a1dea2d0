from plainlab.analysis.printed import RowReviewReason
from tests.support.text_pages import parse_text

TABLE = """
Test          Result   Units     Range      Comment
Sodium        140      mmol/L    135-145
Chloride      101      mmol/L    95-110
"""


def find_reason(lines):
    return parse_text(TABLE + lines).rows[-1].review_reason


def test_second_marked_number_on_the_line_needs_review():
    assert find_reason("Potassium     4.1      mmol/L    3.5-5.1    5.9 H") is RowReviewReason.UNCERTAIN_VALUE


def test_unit_left_in_another_column_needs_review():
    assert find_reason("Potassium     4.1                3.5-5.1    mmol/L") is RowReviewReason.UNCERTAIN_UNIT


def test_unit_that_does_not_suit_the_test_needs_review():
    assert find_reason("Potassium     4.1      fL        3.5-5.1") is RowReviewReason.UNCERTAIN_UNIT


def test_number_that_is_no_bound_needs_review():
    assert find_reason("Potassium     4.1      mmol/L    3.5-5.1 6.2") is RowReviewReason.UNCERTAIN_RANGE


def test_unknown_name_outside_the_columns_needs_review():
    assert find_reason("Zorvane dose           75 mg/kg") is RowReviewReason.UNCERTAIN_NAME


def test_abnormal_value_without_the_mark_that_most_have_needs_review():
    lines = [
        "Calcium       2.9 H    mmol/L    2.1-2.6",
        "Magnesium     0.5 L    mmol/L    0.7-1.0",
        "Potassium     5.9      mmol/L    3.5-5.1",
    ]
    assert find_reason("\n".join(lines)) is RowReviewReason.FLAG_MISMATCH


def test_status_word_with_a_numeric_range_needs_review():
    assert find_reason("TSH           Normal             0.27-4.2") is RowReviewReason.UNCERTAIN_VALUE


def test_heading_as_a_name_needs_review():
    assert find_reason("Analyte       77       U/L       34-104") is RowReviewReason.UNCERTAIN_NAME


def test_therapeutic_remark_as_the_only_range_needs_review():
    assert find_reason("INR           2.2\nTherapeutic range: 2.0 - 3.0") is RowReviewReason.UNCERTAIN_RANGE


def test_unlabelled_limit_beside_an_interval_needs_review():
    assert find_reason("Potassium     4.1      mmol/L    3.5-5.1 Zorvane >2") is RowReviewReason.UNCERTAIN_RANGE


def test_unit_after_unknown_text_needs_review():
    assert find_reason("Potassium     4.1                3.5-5.1    zz mmol/L") is RowReviewReason.UNCERTAIN_UNIT


def test_worded_result_merged_with_a_missing_one_needs_review():
    assert find_reason("Nitrite       Negative not done") is RowReviewReason.UNCERTAIN_VALUE


def test_number_with_text_in_the_name_column_needs_review():
    assert find_reason("\nHbA1c\n6.5 % upwards") is RowReviewReason.UNCERTAIN_VALUE


def test_unknown_name_with_inline_status_needs_review():
    report = parse_text("Sodium 140 mmol/L [135-145]\nZorvane tests - Normal")
    assert report.rows[-1].review_reason is RowReviewReason.UNCERTAIN_NAME
