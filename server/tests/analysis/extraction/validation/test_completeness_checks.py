from plainlab.analysis.printed import RowReviewReason
from tests.support.text_pages import parse_row, parse_text


def test_measured_test_without_a_unit_needs_review():
    assert parse_row("Sodium: 140 (135-145)").review_reason is RowReviewReason.UNCERTAIN_UNIT


def test_haematocrit_as_a_fraction_needs_no_unit():
    assert parse_row("Haematocrit: 0.41 (0.36-0.46)").review_reason is None


def test_single_label_of_a_gauge_under_a_row_without_a_range_needs_review():
    text = "Cholesterol       5.64 mmol/L\n" + " " * 60 + "5.2"
    assert parse_row(text).review_reason is RowReviewReason.UNCERTAIN_RANGE


def test_dose_of_a_vitamin_needs_review():
    report = parse_text("Sodium    140 mmol/L    135-145\n\n\n\nVitamin D3      2000 IU")
    assert report.rows[-1].review_reason is RowReviewReason.UNCERTAIN_UNIT


def test_known_test_with_a_value_that_no_row_took_is_reported_as_unread():
    text = "17.2      Ferritin      stored iron"
    assert [line.text for line in parse_text(text).unread_lines] == ["17.2 Ferritin stored iron"]
