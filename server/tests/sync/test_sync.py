def list_report_ids(page):
    return [report["id"] for report in page["changed"]["reports"]]


def test_first_sync_returns_reports_with_their_values(account):
    report = account.add_printed_report()

    assert account.sync()["changed"]["reports"] == [report]


def test_sync_without_changes_is_empty_and_keeps_the_cursor(account):
    account.add_printed_report()
    cursor = account.sync()["cursor"]

    page = account.sync(cursor)

    assert (page["cursor"], list_report_ids(page), page["deleted"]) == (cursor, [], {})


def test_sync_returns_only_what_changed_after_the_cursor(account):
    account.add_printed_report()
    cursor = account.sync()["cursor"]

    report_id = account.upload().json()["id"]

    assert list_report_ids(account.sync(cursor)) == [report_id]


def test_deleted_report_is_listed_by_id(account):
    report = account.add_printed_report()
    cursor = account.sync()["cursor"]

    account.delete(f"/reports/{report['id']}")

    assert account.sync(cursor)["deleted"]["reports"] == [report["id"]]


def test_pages_together_hold_every_report_once(account):
    report_ids = [account.upload().json()["id"] for _ in range(7)]

    first_page = account.sync()
    second_page = account.sync(first_page["cursor"])

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert sorted(list_report_ids(first_page) + list_report_ids(second_page)) == sorted(report_ids)


def test_sync_leaves_out_other_profiles(account):
    account.add_printed_report()

    assert list_report_ids(account.sync(profile_id=account.create_profile(label="Mama"))) == []
