import json
import logging

from plainlab.operations.logs import JsonFormatter
from tests.support.analyzers import FailingAnalyzer


def format_entries(caplog):
    return [JsonFormatter().format(record) for record in caplog.records if record.name.startswith("plainlab")]


def test_request_is_logged_by_route_without_its_query(account, caplog):
    with caplog.at_level(logging.INFO):
        account.get("/analytes", params={"query": "hiv", "language": "en"})

    (entry,) = format_entries(caplog)
    assert json.loads(entry)["route"] == "/analytes"
    assert "hiv" not in entry


def test_exception_is_logged_without_its_message(account, caplog):
    account.add_files(analyzer=FailingAnalyzer(ValueError("Ferritin 11")))

    (entry,) = format_entries(caplog)
    assert json.loads(entry)["exception"] == "ValueError"
    assert "Ferritin" not in entry


def test_ready_endpoint_succeeds_while_the_services_answer(client):
    assert client.get("/ready").status_code == 204
