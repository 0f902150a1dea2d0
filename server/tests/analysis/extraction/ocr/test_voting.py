import numpy as np
import pytest

from plainlab.analysis.extraction.ocr.dashes import restore_dashes
from plainlab.analysis.extraction.ocr.glyphs import LABELS, Glyph, classify_glyphs
from plainlab.analysis.extraction.ocr.tokens import Token
from plainlab.analysis.extraction.ocr.verification import is_confirmed, verify_comparator, verify_number
from plainlab.analysis.extraction.ocr.voting import Candidate, align_readings, choose_candidate
from tests.support.pages import draw_cell


def build_reading(text, confidence=90):
    return [Token(word, 0, 100, confidence) for word in text.split()]


def vote(*texts, model="eng"):
    return choose_candidate([Candidate(tuple(build_reading(text))) for text in texts], model)


def verify(verdict, labels):
    glyphs = [Glyph(np.eye(len(LABELS))[LABELS.index(label)], index, index + 1) for index, label in enumerate(labels)]
    verified = verify_number(verdict, glyphs)
    return verified.winner.text, verified.is_disputed


def test_readings_are_cut_only_at_spaces_that_all_have():
    stretches = align_readings([build_reading("5.1 3.9 - 10.2"), build_reading("5,1 3.9-10.2")])
    assert [[candidate.text for candidate in stretch] for stretch in stretches] == [
        ["5.1", "5,1"],
        ["3.9 - 10.2", "3.9-10.2"],
    ]


def test_most_common_digits_win():
    verdict = vote("18.4", "13.4", "13,4", "13.4")
    assert verdict.winner.numbers == ("13.4",)


@pytest.mark.parametrize(("texts", "expected"), [(("45", "4.5", "45"), "4.5"), (("10", "<10", "10"), "<10")])
def test_separator_or_comparator_that_one_reading_saw_wins(texts, expected):
    assert vote(*texts).winner.text == expected


def test_dash_that_most_readings_saw_is_not_a_decimal_point():
    assert vote("19-37", "19.37", "19 - 37").winner.numbers == ("19", "37")


@pytest.mark.parametrize("texts", [("13.4",), ("13.4", "18.4"), ("13.4", "18.4", "13.4", "18.4")])
def test_number_without_a_majority_is_disputed(texts):
    assert vote(*texts).is_disputed


def test_decimal_comma_and_point_agree():
    assert not vote("13,4", "13.4").is_disputed


def test_known_test_name_beats_its_cyrillic_look_alike():
    assert vote("ВВС", "RBC", model="rus").winner.text == "RBC"


def test_abbreviation_that_is_only_a_synonym_beats_its_cyrillic_look_alike():
    assert vote("НОВ", "HGB", model="ukr").winner.text == "HGB"


def test_longer_of_two_known_acronyms_wins():
    assert vote("МНС", "MCHC", model="rus").winner.text == "MCHC"


def test_cyrillic_word_is_not_replaced_by_its_latin_look_alike():
    candidates = [Candidate(tuple(build_reading("Врач", 60))), Candidate(tuple(build_reading("Bpay", 95)))]
    assert choose_candidate(candidates, "rus").winner.text == "Врач"


@pytest.mark.parametrize(("texts", "expected"), [(("МСУ", "Mcy"), "MCV"), (("иг", "TTr"), "ТТГ")])
def test_abbreviation_in_the_wrong_script_is_transliterated(texts, expected):
    assert vote(*texts, model="rus").winner.text == expected


@pytest.mark.parametrize(("printed", "expected"), [("52", False), ("5.2", True)])
def test_gap_left_by_a_faded_separator_disputes_the_number(printed, expected):
    digits = [glyph for glyph in classify_glyphs(draw_cell(printed)) if glyph.label.isdigit()]
    assert verify_number(vote("52", "52"), digits).is_disputed == expected


def test_mark_that_is_no_digit_disputes_the_number():
    assert verify(vote("451", "451"), "45?") == ("451", True)


def test_separator_that_every_reading_lost_is_restored_from_the_glyphs():
    assert verify(vote("23", "23"), "2.3") == ("2.3", False)


def test_separator_beside_an_unclear_glyph_disputes_the_number():
    assert verify(vote("123", "123"), "?.3") == ("123", True)


def test_separator_among_as_many_unclear_glyphs_is_restored_and_disputed():
    assert verify(vote("65", "65"), "?.5") == ("6.5", True)


def test_lone_digit_that_the_glyphs_rule_out_loses_to_a_mark():
    assert verify(vote("1", "1", "[*]"), "???") == ("[*]", False)


def test_percent_sign_that_the_ukrainian_model_lacks_is_no_dispute():
    assert not vote("3,0 96", "3,0%", "3,0 %", model="ukr").is_disputed


def test_analyser_code_beats_its_cyrillic_look_alike():
    assert vote("Меці", "Neu#", model="ukr").winner.text == "Neu#"


@pytest.mark.parametrize(
    ("printed", "text", "expected"),
    [("4 - 14", "4. 14", "4-14"), ("2,9 - 4,9", "2,9 - - 4,9", "2,9-4,9"), ("0 - 4", "O: 4", "0-4")],
)
def test_dash_of_a_range_is_restored_from_the_glyphs(printed, text, expected):
    [verdict] = restore_dashes([vote(text, text)], classify_glyphs(draw_cell(printed)))
    assert verdict.winner.text == expected


def test_dash_is_not_restored_between_other_bounds():
    verdicts = [vote("4. 74", "4. 74")]
    assert restore_dashes(verdicts, classify_glyphs(draw_cell("4 - 14"))) == verdicts


def test_separator_that_the_glyphs_lack_is_kept():
    assert verify(vote("2.3", "2.3"), "23") == ("2.3", False)


def test_glyphs_that_show_other_digits_dispute_the_number():
    assert verify(vote("42.6", "42.6"), "12.6") == ("42.6", True)


def test_glyphs_that_show_the_same_number_settle_a_dispute():
    assert verify(vote("13.4", "18.4"), "13.4") == ("13.4", False)


@pytest.mark.parametrize("text", ["13.4", "<0,5", "3.5-5.1", "7"])
def test_number_that_the_classifier_also_reads_is_confirmed(text):
    assert is_confirmed(Token(text, 0, 700, 90), classify_glyphs(draw_cell(text)))


@pytest.mark.parametrize(("printed", "text"), [("13.4", "18.4"), ("<0.5", "0.5"), ("1.77", "177")])
def test_number_that_the_classifier_reads_differently_is_not_confirmed(printed, text):
    assert not is_confirmed(Token(text, 0, 700, 90), classify_glyphs(draw_cell(printed)))


def test_whole_number_is_not_confirmed_by_one_reading():
    assert not is_confirmed(Token("177", 0, 700, 96), classify_glyphs(draw_cell("177")))


@pytest.mark.parametrize(("printed", "expected"), [(":4.1", ":4.1"), (">4.1", ">4.1")])
def test_comparator_of_one_reading_is_kept_only_if_the_glyph_can_be_one(printed, expected):
    cell = draw_cell(printed)
    verdict = verify_comparator(vote(":4.1", ">4.1", ":4.1"), classify_glyphs(cell), cell.box.height)
    assert verdict.winner.text == expected


@pytest.mark.parametrize("text", ["0123456789", "4.5-6,2", "<7", "≥60", "≤5", "9.1↑", "3↓"])
def test_classifier_reads_digits_separators_and_symbols(text):
    assert "".join(glyph.label for glyph in classify_glyphs(draw_cell(text))) == text
