from plainlab.analysis.printed import RowReviewReason
from tests.support.text_pages import parse_row

ROW = "Creatinine    88    µmol/L    Women: 53-97"


def test_range_for_the_other_sex_alone_needs_review():
    assert parse_row(f"Sex: male\n{ROW}").review_reason is RowReviewReason.UNCERTAIN_RANGE


def test_range_for_the_printed_sex_needs_no_review():
    assert parse_row(f"Sex: female\n{ROW}").review_reason is None


def test_ranges_that_miss_the_printed_age_need_review():
    text = "DOB: 14.05.1950    Collected: 20.05.2024\nPSA    2.1    ng/mL    40-49 years: <2.5"
    assert parse_row(text).review_reason is RowReviewReason.UNCERTAIN_RANGE
