from tests.support.text_pages import describe_rows, parse_text

TABLE = """
Дата        Гемоглобін,    Еритроцити,    Лейкоцити,
            г/л            Т/л            Г/л
16.09.25    147            4,8            10,6
"""


def test_table_with_a_test_in_each_column_gives_a_row_for_each():
    assert describe_rows(parse_text(TABLE)) == [
        "Гемоглобін | 147 | г/л |",
        "Еритроцити | 4.8 | Т/л |",
        "Лейкоцити | 10.6 | Г/л |",
    ]


def test_line_of_ranges_under_the_values_is_read():
    report = parse_text(TABLE + "Норма       130-160        4,0-5,0        4-9")
    assert describe_rows(report)[0] == "Гемоглобін | 147 | г/л | 130..160"


def test_table_with_several_dates_is_reported_as_unread():
    report = parse_text(TABLE + "19.09.25    139            4,6            7,9")
    assert report.rows == ()
    assert "Гемоглобін" in report.unread_lines[0].text
