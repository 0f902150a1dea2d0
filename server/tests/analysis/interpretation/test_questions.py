from plainlab.analysis.interpretation.questions import write_questions
from plainlab.analysis.interpretation.values import interpret_value
from plainlab.enums import Language
from tests.analysis.interpretation.rows import WOMAN, build_previous, build_row

LOW_FERRITIN = build_row("ferritin", "11", "ng/mL", "15-150")


def get_questions(*rows):
    return write_questions([interpret_value(row, WOMAN) for row in rows], Language.EN)


def test_question_quotes_the_change():
    value = interpret_value(LOW_FERRITIN, WOMAN, build_previous(build_row("ferritin", "24", "ng/mL")))
    expected = "Ferritin fell from 24 to 11 ng/mL since June 2026. What could explain that?"
    assert write_questions([value], Language.EN)[0] == expected


def test_repeated_finding_is_named_as_such():
    value = interpret_value(LOW_FERRITIN, WOMAN, build_previous(build_row("ferritin", "9", "ng/mL", "15-150")))
    assert "low again" in write_questions([value], Language.EN)[0]


def test_related_findings_share_one_question():
    question = get_questions(LOW_FERRITIN, build_row("hemoglobin", "10.1", "g/dL", "12-16"))[0]
    assert "11 ng/mL" in question
    assert "10.1 g/dL" in question


def test_near_bound_result_raises_no_question():
    assert get_questions(build_row("tsh", "3.9", "mIU/L", "0.4-4.0")) == ["When should I have my next routine tests?"]


def test_urgent_result_comes_first():
    assert "6.8 mmol/L" in get_questions(LOW_FERRITIN, build_row("potassium", "6.8", "mmol/L", "3.5-5.1"))[0]


def test_there_are_at_most_five_questions():
    assert len(get_questions(*(build_row(f"other_{index}", "1", range_text="2-3") for index in range(9)))) == 5


def test_test_printed_in_two_units_is_asked_about_once():
    question = get_questions(LOW_FERRITIN, build_row("ferritin", "25", "pmol/L", "34-337"))[0]
    assert question.count("Ferritin") == 1
