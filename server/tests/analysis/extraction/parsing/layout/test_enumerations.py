from plainlab.enums import Specimen
from tests.support.text_pages import describe_rows, parse_text


def test_result_that_wraps_in_a_paragraph_is_one_row():
    text = """
    Labor: Natrium 134 (-) mmol/l [136 - 145]; Kalium 4,12 mmol/l [3,5 - 5,1]; ASAT 0,61 µkat/l [<
    0,85]; INR 1,11 [0,9 - 1,2].
    """
    assert describe_rows(parse_text(text))[2:] == ["ASAT | 0.61 | µkat/l | ..0.85", "INR | 1.11 |  | 0.9..1.2"]


def test_unit_that_wraps_after_its_slash_is_rejoined():
    text = """
    Білірубін загальний 17,4 мкмоль/л (3,4-20,5); АлАТ 32 Од/л (до 41); АсАТ 34 Од/
    л (до 40);
    """
    assert describe_rows(parse_text(text))[-1] == "АсАТ | 34 | Од/л | ..40"


def test_lead_in_of_a_paragraph_gives_the_specimen():
    report = parse_text("Urine: Creatinine 8.1 mmol/L (2.5-19), Sodium 88 mmol/L (40-220).")
    assert {row.specimen for row in report.rows} == {Specimen.URINE}


def test_results_whose_commas_ocr_lost_are_separate_rows():
    report = parse_text("гемоглобін - 146 г/л гематокрит - 43,5 %", is_ocr=True)
    assert describe_rows(report) == ["гемоглобін | 146 | г/л |", "гематокрит | 43.5 | % |"]


def test_worded_results_after_dashes_are_rows():
    report = parse_text("Серологія: HBsAg – не виявлено, Anti-HCV – не виявлено.")
    assert [row.printed_name for row in report.rows] == ["HBsAg", "Anti-HCV"]


def test_name_that_wraps_after_its_hyphen_is_rejoined():
    report = parse_text("Natrium 136 mmol/l (135-145); GPT 33 U/l (<50); Gamma-\nGT 72 U/l (<60).")
    assert describe_rows(report)[-1] == "Gamma-GT | 72 | U/l | ..60"
