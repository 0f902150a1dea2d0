import pytest

from plainlab.analysis.printed import RowReviewReason
from tests.support.text_pages import parse_row, parse_text

HEADER = "Test          Result   Units     Range"


def find_reason(line, is_ocr=True):
    return parse_row(f"{HEADER}\n{line}", is_ocr).review_reason


@pytest.mark.parametrize(
    "line",
    [
        "Potassium     4.1      mmol/L    3.5-5.1",
        "Potassium     5.9 H    mmol/L    3.5-5.1",
        "Nitrite       Negative           Negative",
    ],
)
def test_consistent_row_needs_no_review(line):
    assert find_reason(line) is None


def test_value_that_ocr_candidates_dispute_needs_review():
    assert find_reason("Potassium     4.1¿     mmol/L    3.5-5.1") is RowReviewReason.UNCERTAIN_VALUE


def test_bound_that_ocr_candidates_dispute_needs_review():
    assert find_reason("Potassium     4.1      mmol/L    3.5-5.1¿") is RowReviewReason.UNCERTAIN_RANGE


def test_whole_number_above_a_decimal_range_may_have_lost_its_point():
    assert find_reason("WBC           58       10^9/L    4.0-10.0") is RowReviewReason.DECIMAL_POINT


def test_text_layer_cannot_lose_a_point():
    assert find_reason("WBC           58       10^9/L    4.0-10.0", is_ocr=False) is None


def test_extra_digit_on_an_abnormal_value_may_be_an_arrow():
    assert find_reason("Potassium     5.61     mmol/L    3.5-5.1") is RowReviewReason.UNCERTAIN_VALUE


def test_bound_that_lost_its_point_needs_review():
    assert find_reason("Potassium     4.1      mmol/L    3.5-51") is RowReviewReason.UNCERTAIN_RANGE


def test_ocr_name_outside_the_catalog_needs_review():
    assert find_reason("Qzorvane      4.1      mmol/L    3.5-5.1") is RowReviewReason.UNCERTAIN_NAME


def test_unit_that_ocr_missed_needs_review():
    assert find_reason("Potassium     4.1                3.5-5.1") is RowReviewReason.UNCERTAIN_UNIT


def test_impossible_value_needs_review():
    assert find_reason("Sodium        14       mmol/L    135-145", is_ocr=False) is RowReviewReason.IMPLAUSIBLE_VALUE


def test_bounds_out_of_order_need_review():
    assert find_reason("Potassium     4.1      mmol/L    35-5.1", is_ocr=False) is RowReviewReason.UNCERTAIN_RANGE


def test_tiers_without_a_normal_one_need_review():
    line = "Glucose       105      mg/dL     Prediabetes 100-125"
    assert find_reason(line, is_ocr=False) is RowReviewReason.UNCERTAIN_RANGE


def test_lab_flag_on_a_value_in_range_needs_review():
    assert find_reason("Potassium     4.1 H    mmol/L    3.5-5.1", is_ocr=False) is RowReviewReason.FLAG_MISMATCH


def test_two_numbers_without_a_header_need_review():
    assert parse_text("Potassium    4.1    4.6    3.5-5.1").rows[0].review_reason is RowReviewReason.UNCERTAIN_VALUE


def test_abnormal_value_without_the_mark_that_others_have_needs_review():
    lines = ["Potassium     5.9 H    mmol/L    3.5-5.1", "GGT           191      U/L       10-71"]
    rows = parse_text("\n".join([HEADER, *lines]), is_ocr=True).rows
    assert [row.review_reason for row in rows] == [None, RowReviewReason.FLAG_MISMATCH]


def test_two_ranges_without_labels_need_review():
    assert find_reason("Hemoglobin    13.1     g/dL      13-17    12-15", False) is RowReviewReason.UNCERTAIN_RANGE


def test_range_whose_dash_ocr_misread_is_proposed_for_review():
    row = parse_row(f"{HEADER}\nPotassium     4.1      mmol/L    3.5:5.1", is_ocr=True)
    assert (str(row.ranges[0].high), row.review_reason) == ("5.1", RowReviewReason.UNCERTAIN_RANGE)


def test_two_filled_result_columns_need_review():
    row = parse_row("Test         Result    Result    Units\nPotassium    4.1       4.6       mmol/L")
    assert row.review_reason is RowReviewReason.UNCERTAIN_VALUE


def test_range_taken_from_the_labels_of_a_gauge_needs_review():
    row = parse_row("Glucose\n        93 mg/dL\n    70            99")
    assert (row.ranges[0].high, row.review_reason) == (99, RowReviewReason.UNCERTAIN_RANGE)


def test_unknown_name_with_a_bare_number_needs_review():
    assert find_reason("Council reg   4471", is_ocr=False) is RowReviewReason.UNCERTAIN_NAME


def test_range_under_an_unknown_label_needs_review():
    assert parse_row("Ferritin    45    ng/mL\n  Our clients: 30-400").review_reason is RowReviewReason.UNCERTAIN_RANGE


def test_bare_number_among_complete_rows_needs_review():
    rows = parse_text("Sodium 140 mmol/L [135-145]\nChloride 101 mmol/L [95-110]\nPotassium 4.1").rows
    assert rows[-1].review_reason is RowReviewReason.UNCERTAIN_UNIT


def test_interval_for_a_measured_blood_test_needs_review():
    assert find_reason("Sodium        135-145  mmol/L    135-145", is_ocr=False) is RowReviewReason.UNCERTAIN_VALUE


def test_different_results_of_one_test_on_two_pages_need_review():
    report = parse_text("Hemoglobin    11.1    g/dL    12.0 - 15.5", "Hemoglobin    13.6    g/dL    12.0 - 15.5")
    assert [row.review_reason for row in report.rows] == [RowReviewReason.UNCERTAIN_VALUE] * 2


def test_result_repeated_on_another_page_needs_no_review():
    report = parse_text("Hemoglobin    13.6    g/dL    12.0 - 15.5", "Hemoglobin    13.6    g/dL    12.0 - 15.5")
    assert [row.review_reason for row in report.rows] == [None]
