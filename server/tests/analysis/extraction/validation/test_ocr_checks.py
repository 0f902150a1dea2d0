from plainlab.analysis.printed import RowReviewReason
from tests.support.text_pages import parse_row


def test_percentage_with_a_per_mille_range_needs_review():
    row = parse_row("Reticulocytes    11.4    %    5.4 - 20.2", is_ocr=True)
    assert row.review_reason is RowReviewReason.UNCERTAIN_UNIT


def test_percentage_with_a_percent_range_needs_no_review():
    assert parse_row("Reticulocytes    1.1    %    0.5 - 2.0", is_ocr=True).review_reason is None


def test_nanograms_per_litre_that_could_be_micrograms_need_review():
    row = parse_row("Prolaktin    14.2    ng/l    4.8 - 23.3", is_ocr=True)
    assert row.review_reason is RowReviewReason.UNCERTAIN_UNIT


def test_nanograms_per_litre_that_could_not_be_micrograms_are_accepted():
    assert parse_row("Vitamin B12    420    ng/l    197 - 771", is_ocr=True).review_reason is None


def test_bound_with_a_leading_zero_beside_decimals_needs_review():
    row = parse_row("Basophils absolute    0.1    10^9/L    0 - 02", is_ocr=True)
    assert row.review_reason is RowReviewReason.UNCERTAIN_RANGE


def test_bounds_padded_with_zeros_are_accepted():
    assert parse_row("Monocytes    4    %    02 - 10", is_ocr=True).review_reason is None


def test_micro_prefix_that_could_be_a_doubled_letter_needs_review():
    row = parse_row("Anti-CCP    5.0    uU/ml    < 7.0", is_ocr=True)
    assert row.review_reason is RowReviewReason.UNCERTAIN_UNIT


def test_micro_prefix_that_the_range_confirms_is_accepted():
    assert parse_row("TSH    2.1    uU/ml    0.4 - 4.0", is_ocr=True).review_reason is None


def test_legible_unit_is_not_silently_replaced_by_an_unrelated_one():
    row = parse_row("Kreatinin    68    mol    44 - 80", is_ocr=True)
    assert row.review_reason is RowReviewReason.UNCERTAIN_UNIT


def test_milligrams_per_litre_that_could_be_per_decilitre_need_review():
    assert parse_row("Urea    23    mg/L    17 - 49", is_ocr=True).review_reason is RowReviewReason.UNCERTAIN_UNIT


def test_milligrams_per_litre_of_a_test_that_is_measured_so_are_accepted():
    assert parse_row("CRP    2.3    mg/L    0 - 5", is_ocr=True).review_reason is None


def test_whole_upper_bound_after_a_zero_with_decimals_needs_review():
    row = parse_row("Basophils    0.5    %    0.0 - 15", is_ocr=True)
    assert row.review_reason is RowReviewReason.UNCERTAIN_RANGE
