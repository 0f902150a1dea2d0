import json
from datetime import date

import pytest

from dev.sample_reports import SampleReport, SampleRow, render_pdf
from plainlab.analysis.cli import main

REPORT = SampleReport(rows=[SampleRow("Ferritin", "20", "ng/mL", "M 30-400; F 15-150")], lab_date=date(2025, 3, 1))


@pytest.fixture
def analyse(tmp_path, capsys):
    def run(data, *options):
        path = tmp_path / "report.pdf"
        path.write_bytes(data)
        main([*options, str(path)])
        return json.loads(capsys.readouterr().out)

    return run


def test_report_is_printed_as_json(analyse):
    output = analyse(render_pdf(REPORT))
    assert (output["status"], output["labDate"], output["values"][0]["value"]) == ("ready", "2025-03-01", 20)


def test_sex_selects_the_range(analyse):
    (value,) = analyse(render_pdf(REPORT), "--sex", "male")["values"]
    assert (value["refLow"], value["flag"]) == (30, "low")


def test_language_is_that_of_the_explanations(analyse):
    assert analyse(render_pdf(REPORT), "--language", "uk")["values"][0]["displayName"] == "Феритин"


def test_failure_is_printed_as_json(analyse):
    output = analyse(b"")
    assert (output["status"], output["errorCode"]) == ("failed", "unreadable")


def test_missing_file_is_a_usage_error(tmp_path, capsys):
    with pytest.raises(SystemExit):
        main([str(tmp_path / "missing.pdf")])
    assert "cannot read" in capsys.readouterr().err
