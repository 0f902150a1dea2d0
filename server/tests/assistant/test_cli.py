import io
import json

import pytest

from plainlab.assistant.cli import main


def test_each_line_gets_its_intent_and_analytes(monkeypatch, capsys):
    line = {"id": "first", "language": "en", "text": "and TSH?", "previous_text": "what is ferritin?"}
    monkeypatch.setattr("sys.stdin", io.StringIO(json.dumps(line) + "\n"))
    main()
    assert json.loads(capsys.readouterr().out) == {"id": "first", "intent": "analyte_meaning", "analyteCodes": ["tsh"]}


def test_invalid_line_is_named(monkeypatch):
    monkeypatch.setattr("sys.stdin", io.StringIO("not JSON\n"))
    with pytest.raises(SystemExit, match="line 1"):
        main()
