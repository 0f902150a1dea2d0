"""Faults and races with real API, worker and Redis processes."""

import json
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import date

import pytest
from websockets.sync.client import connect

from dev.database import connect_to_server, get_database_name
from dev.sample_reports import SampleReport, render_pdf, render_photos
from tests.support.cluster import (
    WAIT_TIMEOUT_SECONDS,
    create_cluster,
    kill_process_group,
    wait_for_analysis,
    wait_until,
)

ROWS = [("Ferritin", "11", "ng/mL", "15 - 150"), ("Sodium", "140", "mmol/L", "135 - 145")]


@pytest.fixture
def cluster():
    with create_cluster() as cluster:
        yield cluster


def build_pdf(day=1):
    return render_pdf(SampleReport(rows=ROWS, lab_date=date(2026, 1, day)))


def start_slow_analysis(account):
    """Upload two photos, whose OCR lasts long enough to interrupt, and wait until a worker has claimed them."""
    photos = render_photos(SampleReport(rows=ROWS, lab_date=date(2026, 1, 1), rows_per_page=1))
    report_id = account.upload(*photos).json()["id"]
    wait_until(lambda: account.get_report(report_id)["status"] == "analysing")
    return report_id


def list_analyte_codes(report):
    return [value["analyteCode"] for value in report["values"]]


def test_report_survives_a_worker_killed_mid_analysis(cluster):
    worker = cluster.start_worker()
    account = cluster.create_account(cluster.start_api())
    report_id = start_slow_analysis(account)

    kill_process_group(worker)
    cluster.start_worker()

    assert list_analyte_codes(wait_for_analysis(account, report_id)) == ["ferritin", "sodium"]


def test_report_survives_dropped_database_connections(cluster):
    cluster.start_worker()
    account = cluster.create_account(cluster.start_api())
    report_id = start_slow_analysis(account)

    with connect_to_server(cluster.settings.database_url) as connection:
        query = "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s"
        connection.execute(query, [get_database_name(cluster.settings.database_url)])

    assert list_analyte_codes(wait_for_analysis(account, report_id)) == ["ferritin", "sodium"]


def test_report_uploaded_while_redis_is_down_is_analysed_after_its_restart(cluster):
    cluster.start_worker()
    account = cluster.create_account(cluster.start_api())
    wait_for_analysis(account, account.upload(build_pdf(day=1)).json()["id"])

    kill_process_group(cluster.redis_process)
    report_id = account.upload(build_pdf(day=2)).raise_for_status().json()["id"]
    cluster.start_redis()

    assert wait_for_analysis(account, report_id)["status"] == "ready"


def test_ten_simultaneous_uploads_through_two_apis_and_two_workers_give_three_free_reports(cluster):
    cluster.start_worker()
    cluster.start_worker()
    devices = [cluster.create_account(cluster.start_api(), is_lifetime=False) for _ in range(2)]
    files = [b"%PDF-corrupt 1", b"%PDF-corrupt 2", b"%PDF-corrupt 3", *(build_pdf(day) for day in range(1, 8))]

    with ThreadPoolExecutor(len(files)) as executor:
        responses = list(executor.map(lambda index: devices[index % 2].upload(files[index]), range(len(files))))

    statuses = Counter(wait_for_analysis(devices[0], response.json()["id"])["status"] for response in responses)
    assert statuses == {"ready": 3, "failed": 7}


def test_change_through_one_api_reaches_a_socket_on_another(cluster):
    account = cluster.create_account(cluster.start_api())
    socket_url = cluster.start_api().base_url.copy_with(scheme="ws", path="/events")

    with connect(str(socket_url)) as websocket:
        websocket.send(json.dumps({"token": account.token}))
        websocket.recv(WAIT_TIMEOUT_SECONDS)
        account.upload()

        assert json.loads(websocket.recv(WAIT_TIMEOUT_SECONDS))["profileIds"] == [account.profile_id]
