"""Checks every operation of the OpenAPI schema. A new one is covered as it is, or fails until it has a request."""

import hashlib
from typing import NamedTuple

import pytest

from plainlab.app import ROUTERS, create_api
from tests.support.accounts import PROFILE
from tests.support.full_account import DAY, PROFILE_RECORDS, RECORD_ID, fill_account, read_storage
from tests.support.results import build_ferritin

SCHEMA = create_api().openapi()

PUBLIC_OPERATIONS = {
    "request_code",
    "verify_code",
    "create_assertion_options",
    "assert_passkey",
    "get_apple_association",
    "get_android_association",
}
# The socket's authentication is tested in sync/test_socket.py.
PATHS_OUTSIDE_SCHEMA = {"/health", "/ready", "/events"}

FILE_CONTENT = b"report"
RESULTS = {"labDate": DAY, "values": [build_ferritin("20")]}
# Without the server-generated ids, which each test supplies. PROFILE_RECORDS has the other bodies.
BODIES = {
    "update_profile": PROFILE,
    "upload_report": {"uploadId": RECORD_ID, "fileHashes": [hashlib.sha256(FILE_CONTENT).hexdigest()]},
    "create_manual_report": RESULTS,
    "update_report": {},
    "save_results": RESULTS,
    "unlock_report": {"password": "secret"},
    "send_message": {"id": "question", "text": "Hello", "timeZone": "UTC"},
}
QUERY = {"language": "en", "timeZone": "UTC", "content": "summary"}
PATH_VALUES = {"date": DAY, "lineIndex": 0}
# An unknown replacedReportId is ignored, since the report may have been deleted. It has its own test.
IGNORED_ID_NAMES = {"replacedReportId"}


class Operation(NamedTuple):
    name: str
    method: str
    path: str
    parameters: dict
    media_type: str | None
    body_fields: dict

    def list_id_names(self):
        inputs = self.parameters | self.body_fields
        return [name for name, schema in inputs.items() if is_uuid(schema) and name not in IGNORED_ID_NAMES]


def is_uuid(schema):
    return any(variant.get("format") == "uuid" for variant in schema.get("anyOf", [schema]))


def read_operation(path, method, definition):
    parameters = {parameter["name"]: parameter["schema"] for parameter in definition.get("parameters", [])}
    media_type, body_fields = None, {}
    if "requestBody" in definition:
        [(media_type, content)] = definition["requestBody"]["content"].items()
        body_fields = SCHEMA["components"]["schemas"][content["schema"]["$ref"].split("/")[-1]]["properties"]
    return Operation(definition["operationId"], method.upper(), path, parameters, media_type, body_fields)


OPERATIONS = [
    read_operation(path, method, definition)
    for path, definitions in SCHEMA["paths"].items()
    for method, definition in definitions.items()
]
OPERATIONS_WITH_IDS = [operation for operation in OPERATIONS if operation.list_id_names()]


def build_url(operation, ids):
    return operation.path.format_map(dict.fromkeys(operation.parameters, RECORD_ID) | PATH_VALUES | ids)


def send_request(account, operation, ids):
    """Return the error code of the response, or None for a success."""
    url = build_url(operation, ids)
    options = {"params": QUERY | {name: ids[name] for name in ids.keys() & operation.parameters}}
    if operation.media_type:
        body = PROFILE_RECORDS.get(url.removeprefix(f"/profiles/{ids['profileId']}/")) or BODIES[operation.name]
        body = body | {name: ids[name] for name in ids.keys() & operation.body_fields}
        is_json = operation.media_type == "application/json"
        options |= {"json": body} if is_json else {"data": body, "files": {"files": FILE_CONTENT}}
    response = account.request(operation.method, url, **options)
    return None if response.is_success else response.json()["code"]


def send_own_requests(account, ids):
    """Send reads, then writes, then deletions with children first, so that none removes what a later one needs."""
    others = [operation for operation in OPERATIONS_WITH_IDS if operation.method != "DELETE"]
    deletions = [operation for operation in OPERATIONS_WITH_IDS if operation.method == "DELETE"]
    ordered_operations = sorted(others, key=lambda operation: operation.method != "GET") + deletions[::-1]
    return {operation.name: send_request(account, operation, ids) for operation in ordered_operations}


def test_schema_omits_only_the_listed_routes():
    paths = {route.path for router in ROUTERS for route in router.routes}

    assert paths - SCHEMA["paths"].keys() == PATHS_OUTSIDE_SCHEMA


def test_every_path_with_parameters_has_an_id_that_is_checked_here():
    assert [operation.name for operation in OPERATIONS if "{" in operation.path and not operation.list_id_names()] == []


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.name)
def test_only_the_listed_operations_admit_an_anonymous_caller(client, operation):
    response = client.request(operation.method, build_url(operation, {}))

    assert (response.status_code != 401) == (operation.name in PUBLIC_OPERATIONS)


def test_every_request_is_valid_with_the_callers_own_ids(account):
    """Shows that the refusals below are due to the ids alone."""
    error_codes = send_own_requests(account, fill_account(account))

    # These two need a failed report.
    assert {name: code for name, code in error_codes.items() if code} == {
        "retry_report": "invalid_report_status",
        "unlock_report": "invalid_report_status",
    }


def test_each_id_of_another_user_is_not_found_and_changes_nothing(account, other_account, resources):
    own_ids, foreign_ids = fill_account(account), fill_account(other_account)
    expected_storage = read_storage(resources)

    error_codes = {
        (operation.name, name): send_request(account, operation, own_ids | {name: foreign_ids[name]})
        for operation in OPERATIONS_WITH_IDS
        for name in operation.list_id_names()
    }

    assert error_codes == dict.fromkeys(error_codes, "not_found")
    assert read_storage(resources) == expected_storage


def test_phone_generated_ids_do_not_reach_the_same_ids_of_another_user(account, other_account):
    fill_account(other_account)
    expected_page = other_account.sync()

    send_own_requests(account, fill_account(account))

    assert other_account.sync() == expected_page


def test_retake_does_not_replace_the_report_of_another_user(account, other_account):
    failed_report = other_account.add_files(b"not a report")

    account.add_printed_report(replacedReportId=failed_report["id"])

    assert other_account.get_report(failed_report["id"]) == failed_report


def test_edit_does_not_take_over_the_value_of_another_user(account, other_account):
    own_ids, foreign_ids = fill_account(account), fill_account(other_account)
    expected_page = other_account.sync()
    body = RESULTS | {"values": [build_ferritin("20", id=foreign_ids["valueId"])]}

    account.put(f"/reports/{own_ids['reportId']}/results", json=body)

    assert other_account.sync() == expected_page
