from tests.support.text_pages import parse_text

DOUBTFUL_ROWS = "".join(f"{name}: 4.4\n" for name in ("Urea", "Potassium", "Glucose", "Cholesterol"))
COMPLETE_ROW = "Sodium: 140 mmol/L (135-145)"


def test_complete_row_needs_review_on_a_page_of_doubtful_rows():
    assert parse_text(DOUBTFUL_ROWS + COMPLETE_ROW).rows[-1].review_reason is not None


def test_doubt_does_not_reach_another_page():
    assert parse_text(DOUBTFUL_ROWS, COMPLETE_ROW).rows[-1].review_reason is None


def test_doubt_about_ocr_stays_with_its_row():
    assert parse_text(DOUBTFUL_ROWS + COMPLETE_ROW, is_ocr=True).rows[-1].review_reason is None
