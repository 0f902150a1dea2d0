"""Adds and reads results through the API, without files."""

FERRITIN_RANGE = {"refLow": "15", "refHigh": "150"}


def build_value(name, value, unit, **fields):
    return {"name": name, "value": value, "unit": unit} | fields


def build_ferritin(value, **fields):
    return build_value("Ferritin", value, "ng/mL", **FERRITIN_RANGE | fields)


def add_results(account, lab_date, *values):
    body = {"profileId": account.profile_id, "labDate": lab_date, "values": values}
    return account.post("/reports/manual", json=body).raise_for_status().json()


def edit_results(account, report, *values):
    body = {"labDate": report["labDate"], "values": values}
    return account.put(f"/reports/{report['id']}/results", json=body).raise_for_status().json()


def get_first_value(account, report):
    return account.get_report(report["id"])["values"][0]


def get_summary(account):
    return next(iter(account.sync()["changed"]["summaries"]), None)
