from contextlib import contextmanager

from plainlab.sync.socket import UNAUTHORIZED_CLOSE_CODE


@contextmanager
def subscribe(account):
    with account.client.websocket_connect("/events") as websocket:
        websocket.send_json({"token": account.token})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket


def test_change_is_announced_with_its_profile(account):
    with subscribe(account) as websocket:
        account.upload()

        assert websocket.receive_json() == {"type": "changed", "profileIds": [account.profile_id]}


def test_change_of_another_user_is_not_announced(account, other_account):
    with subscribe(account) as websocket:
        other_account.upload()
        account.upload()

        assert websocket.receive_json()["profileIds"] == [account.profile_id]


def test_invalid_token_closes_the_socket(client):
    with client.websocket_connect("/events") as websocket:
        websocket.send_json({"token": "invalid"})

        assert websocket.receive()["code"] == UNAUTHORIZED_CLOSE_CODE


def test_revoking_the_session_closes_the_socket(account):
    with subscribe(account) as websocket:
        account.delete("/auth/session")

        assert websocket.receive()["code"] == UNAUTHORIZED_CLOSE_CODE


def test_binary_first_frame_closes_the_socket(client):
    with client.websocket_connect("/events") as websocket:
        websocket.send_bytes(b"\x00")

        assert websocket.receive()["code"] == UNAUTHORIZED_CLOSE_CODE
