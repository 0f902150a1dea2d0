from datetime import UTC, timedelta

import pytest
import time_machine

from plainlab.billing.message_quota import FREE_DAILY_MESSAGE_LIMIT
from plainlab.database import get_current_time
from tests.support.assistant import get_answer, get_status, send_message

# UTC+9 all year, so its midnight is 15:00 UTC.
TOKYO = "Asia/Tokyo"


@pytest.fixture(autouse=True)
def clock():
    """Starts at 12:00 UTC tomorrow."""
    start = get_current_time().astimezone(UTC).replace(hour=12, minute=0) + timedelta(days=1)
    with time_machine.travel(start) as traveller:
        yield traveller


def use_daily_messages(account, time_zone=TOKYO):
    for _ in range(FREE_DAILY_MESSAGE_LIMIT):
        get_answer(account, "hello", timeZone=time_zone)


def test_eleventh_message_is_refused(free_account):
    use_daily_messages(free_account)
    response = send_message(free_account, "hello", timeZone=TOKYO)
    assert (response.status_code, response.json()["code"]) == (402, "message_limit_reached")


def test_lifetime_user_has_no_limit(account):
    use_daily_messages(account)
    assert send_message(account, "hello").json()["remainingMessageCount"] is None


def test_each_answer_reports_the_remaining_count(free_account):
    assert send_message(free_account, "hello").json()["remainingMessageCount"] == 9


def test_resent_message_counts_once(free_account):
    for _ in range(2):
        get_answer(free_account, "hello", id="first")
    assert get_status(free_account)["remainingMessageCount"] == 9


def test_emergency_is_answered_past_the_limit(free_account):
    use_daily_messages(free_account)
    assert get_answer(free_account, "I have chest pain")["caution"] == "emergency"


def test_emergency_is_not_counted(free_account):
    assert send_message(free_account, "I have chest pain").json()["remainingMessageCount"] == 10


def test_count_resets_at_local_midnight(free_account, clock):
    use_daily_messages(free_account)
    clock.shift(timedelta(hours=2, minutes=55))
    assert get_status(free_account)["remainingMessageCount"] == 0
    clock.shift(timedelta(minutes=10))
    assert get_status(free_account)["remainingMessageCount"] == 10


def test_switching_to_a_zone_where_it_is_tomorrow_grants_nothing(free_account):
    use_daily_messages(free_account)
    assert send_message(free_account, "hello", timeZone="Pacific/Kiritimati").status_code == 402


def test_following_midnight_westward_grants_no_extra_day(free_account, clock):
    use_daily_messages(free_account)
    clock.shift(timedelta(hours=3, minutes=30))
    use_daily_messages(free_account, "Asia/Shanghai")
    clock.shift(timedelta(hours=1))
    assert send_message(free_account, "hello", timeZone="Asia/Bangkok").status_code == 402


def test_clearing_the_conversation_refunds_nothing(free_account):
    use_daily_messages(free_account)
    free_account.delete(f"/profiles/{free_account.profile_id}/chat-messages").raise_for_status()
    assert get_status(free_account)["remainingMessageCount"] == 0


def test_deleting_all_data_refunds_nothing(free_account):
    use_daily_messages(free_account)
    free_account.delete("/me/data").raise_for_status()
    assert send_message(free_account, "hello", profileId=free_account.create_profile()).status_code == 402
