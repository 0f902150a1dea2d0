from plainlab.body_limit import MAX_JSON_BODY_BYTES


def test_json_body_over_the_limit_is_refused(client):
    assert client.post("/auth/code/request", json={"email": "a" * MAX_JSON_BODY_BYTES}).status_code == 413


def test_upload_may_exceed_the_json_limit(account):
    assert account.upload(bytes(MAX_JSON_BODY_BYTES + 1)).status_code == 201
