def test_interface_language_changes_only_the_profiles_that_followed_it(account):
    account.create_profile(label="Mama", language="uk")

    profiles = account.patch("/me", json={"language": "de"}).json()["profiles"]

    assert [profile["language"] for profile in profiles] == ["de", "uk"]


def test_language_change_rewrites_stored_explanations(account):
    report = account.add_printed_report()

    account.patch("/me", json={"language": "de"})

    assert account.get_report(report["id"])["values"][1]["displayName"] == "Natrium"
