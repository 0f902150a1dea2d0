from plainlab.analysis.extraction.validation.applicability import mark_rows_without_applicable_range
from plainlab.analysis.patient import Patient
from plainlab.analysis.printed import RowReviewReason
from plainlab.enums import Language, Sex
from tests.support.text_pages import parse_text

ROW = "Creatinine    88    µmol/L    Women: 53-97"


def get_review_reason(text, sex=None):
    return mark_rows_without_applicable_range(parse_text(text), Patient(Language.EN, sex)).rows[0].review_reason


def test_range_for_the_other_sex_alone_needs_review():
    assert get_review_reason(ROW, Sex.MALE) is RowReviewReason.UNCERTAIN_RANGE


def test_printed_sex_comes_before_that_of_the_profile():
    assert get_review_reason(f"Sex: female\n{ROW}", Sex.MALE) is None


def test_ranges_that_miss_the_printed_age_need_review():
    text = "DOB: 14.05.1950    Collected: 20.05.2024\nPSA    2.1    ng/mL    40-49 years: <2.5"
    assert get_review_reason(text) is RowReviewReason.UNCERTAIN_RANGE
