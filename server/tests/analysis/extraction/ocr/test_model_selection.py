from plainlab.analysis.extraction.ocr.model_selection import ModelChoice, score_contenders

UPRIGHT, FLIPPED = ModelChoice("eng"), ModelChoice("eng", is_upside_down=True)


def test_choice_far_behind_a_good_leader_is_skipped():
    assert score_contenders({UPRIGHT: 85, FLIPPED: 20}, {UPRIGHT: 88}.__getitem__) == {UPRIGHT: 88}


def test_choice_far_behind_a_poor_leader_is_scored_again():
    scores = {FLIPPED: 25, UPRIGHT: 80}
    assert score_contenders({FLIPPED: 30, UPRIGHT: 2}, scores.__getitem__) == scores
