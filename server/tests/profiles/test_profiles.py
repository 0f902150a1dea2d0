import pytest

from tests.support.accounts import PROFILE


def test_created_profile_is_listed_with_the_account(account):
    account.create_profile(label="Papa", sex="male")

    assert [profile["label"] for profile in account.get("/me").json()["profiles"]] == ["Anna", "Papa"]


@pytest.mark.parametrize(
    ("field", "value"),
    [("birthDate", "2999-01-01"), ("birthDate", "1901-01-01"), ("label", "  "), ("label", "A\0"), ("sex", "x")],
)
def test_invalid_field_is_named_in_the_error(account, field, value):
    response = account.post("/profiles", json=PROFILE | {field: value})

    assert (response.status_code, response.json()["fields"]) == (422, [field])


def test_profile_of_another_user_is_not_found(account, other_account):
    assert other_account.put(f"/profiles/{account.profile_id}", json=PROFILE).status_code == 404
