"""Writes diary records through the API."""


def put_record(account, path, **fields):
    return account.put(f"/profiles/{account.profile_id}/{path}", json=fields)


def delete_record(account, path):
    return account.delete(f"/profiles/{account.profile_id}/{path}")


def list_records(account, collection):
    return account.sync()["changed"][collection]


def log_flow(account, *dates, flow="medium"):
    for day in dates:
        put_record(account, f"cycle-days/{day}", flow=flow).raise_for_status()
