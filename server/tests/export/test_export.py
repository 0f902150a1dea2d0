import csv
import io
import json
from zipfile import ZipFile

from dev.fake_analyzer import FakeLabAnalyzer
from plainlab.models import metadata
from plainlab.sync.collections import COLLECTIONS
from tests.support.diary import put_record
from tests.support.full_account import fill_account
from tests.support.results import add_results, build_ferritin


def download_export(account):
    return ZipFile(io.BytesIO(account.get("/me/export").raise_for_status().content))


def read_table(archive, path):
    return list(csv.DictReader(io.StringIO(archive.read(path).decode("utf-8-sig"))))


def get_original_stem(report):
    return f"1-Anna/originals/{report['labDate']}-{report['id']}-1"


def test_every_table_of_a_profile_is_a_collection():
    profile_tables = {table.name for table in metadata.sorted_tables if "profile_id" in table.columns}

    assert profile_tables - {collection.model.__tablename__ for collection in COLLECTIONS} == {"sync_changes"}


def test_export_has_a_table_and_a_json_file_for_every_collection(account):
    fill_account(account)
    names = [collection.model.sync_collection for collection in COLLECTIONS]

    paths = set(download_export(account).namelist())

    assert paths >= {f"1-Anna/{name}.csv" for name in names} | {f"1-Anna/json/{name}.json" for name in names}


def test_json_holds_the_records_as_synced(account):
    fill_account(account)

    assert json.loads(download_export(account).read("1-Anna/json/reports.json")) == account.sync()["changed"]["reports"]


def test_results_are_listed_by_date_with_their_printed_decimals(account):
    add_results(account, "2026-03-01", build_ferritin("11.50"))
    add_results(account, "2025-03-01", build_ferritin("42"))

    rows = read_table(download_export(account), "1-Anna/results.csv")

    assert [(row["labDate"], row["displayName"], row["value"], row["unit"], row["flag"]) for row in rows] == [
        ("2025-03-01", "Ferritin", "42", "ng/mL", "in_range"),
        ("2026-03-01", "Ferritin", "11.50", "ng/mL", "low"),
    ]


def test_formula_in_a_diary_note_is_escaped(account):
    put_record(account, "cycle-days/2026-05-03", flow="light", note="=1+1")

    assert read_table(download_export(account), "1-Anna/cycle_days.csv")[0]["note"] == "'=1+1"


def test_original_is_exported_decrypted(account):
    report = account.add_files(b"%PDF-1.7 original", analyzer=FakeLabAnalyzer())

    assert download_export(account).read(f"{get_original_stem(report)}.pdf") == b"%PDF-1.7 original"


def test_damaged_original_is_replaced_by_a_note(account, settings):
    report = account.add_printed_report()
    (settings.file_directory / str(account.user_id) / report["id"] / "file-0").write_bytes(b"damaged")

    assert f"{get_original_stem(report)}-unavailable.txt" in download_export(account).namelist()


def test_missing_original_is_replaced_by_a_note(account, resources):
    report = account.add_printed_report()
    resources.file_store.delete_directory(str(account.user_id))

    assert f"{get_original_stem(report)}-unavailable.txt" in download_export(account).namelist()


def test_profile_label_cannot_choose_a_path(account):
    account.profile_id = account.create_profile(label="../Юлія:\\")
    add_results(account, "2026-03-01", build_ferritin("42"))

    assert "2-Юлія/results.csv" in download_export(account).namelist()


def test_export_holds_nothing_of_another_account(account, other_account):
    fill_account(other_account)

    assert download_export(account).namelist() == ["account.json"]
