"""An account with a row in every table, for the tests that must cover the whole schema or API."""

from sqlalchemy import select

from plainlab.account.locking import lock_account
from plainlab.analysis.printed import UnreadLine
from plainlab.models import metadata
from plainlab.reports.models import Report
from tests.support.authenticator import SoftwareAuthenticator, register_passkey
from tests.support.diary import put_record

DAY = "2026-05-03"
TIME = f"{DAY}T08:00:00+02:00"
# Phones generate these ids, so every account can use the same one.
RECORD_ID = "record"

# Request bodies by the path below the profile.
PROFILE_RECORDS = {
    f"reminders/{RECORD_ID}": {"analyteCode": "ferritin", "dueDate": DAY},
    f"cycle-days/{DAY}": {"flow": "medium", "symptoms": ["cramps", "headache"]},
    f"reproductive-states/{RECORD_ID}": {"state": "pregnancy", "startDate": "2020-01-01", "endDate": "2020-09-01"},
    f"illness-episodes/{RECORD_ID}": {"title": "Cold", "startDate": DAY},
    f"illness-entries/{RECORD_ID}": {"episodeId": RECORD_ID, "at": TIME, "wellbeing": 3},
    f"tracker-entries/{RECORD_ID}": {"kind": "weight", "at": TIME, "v1": 64.5, "unit": "kg"},
    f"habits/{RECORD_ID}": {"name": "Walk"},
    f"habits/{RECORD_ID}/days/{DAY}": {},
    "visit": {"questions": ["Should I retest?"]},
}


def fill_profile(account):
    """Add one record of each kind to the account's current profile. Return the report."""
    report = account.add_pdf([("Ferritin", "11", "ng/mL", "15 - 150")])
    with account.resources.open_session() as session:
        lock_account(session, account.user_id)
        row = session.get(Report, report["id"])
        row.unread_lines = (UnreadLine("smudged", row.values[0].source),)
    for path, body in PROFILE_RECORDS.items():
        put_record(account, path, **body).raise_for_status()
    message = {"profileId": account.profile_id, "id": RECORD_ID, "text": "How is my ferritin?", "timeZone": "UTC"}
    account.post("/assistant", json=message).raise_for_status()
    return report


def fill_account(account):
    """Return the server-generated ids of the new records, by their names in the API."""
    report = fill_profile(account)
    email = account.get("/me").json()["user"]["email"]
    account.client.post("/auth/code/request", json={"email": email, "language": "en"}).raise_for_status()
    account.post("/entitlement/verify", json={"store": "app_store", "payload": email}).raise_for_status()
    [passkey] = register_passkey(account, SoftwareAuthenticator()).raise_for_status().json()["passkeys"]
    return {
        "profileId": account.profile_id,
        "reportId": report["id"],
        "valueId": report["values"][0]["id"],
        "passkeyId": passkey["id"],
    }


def read_storage(resources):
    """Return the rows of every table by its name, and the paths of the stored files under "files"."""
    with resources.engine.connect() as connection:
        tables = {table.name: sorted(map(repr, connection.execute(select(table)))) for table in metadata.sorted_tables}
    return tables | {"files": sorted(path for path in resources.settings.file_directory.rglob("*") if path.is_file())}
