"""The free daily limit of assistant messages. It is kept on the user, so deleting a chat or a profile refunds nothing.

A day ends at the midnight of the zone in which its first message was sent, and no calendar date is counted twice.
Switching zones therefore grants no extra day.
"""

from datetime import datetime, time, timedelta

from plainlab.account.models import Entitlement, User

FREE_DAILY_MESSAGE_LIMIT = 10
ONE_DAY = timedelta(days=1)


def count_remaining_messages(user: User, now: datetime) -> int | None:
    """Return how many more messages the user may send today, or None if there is no limit."""
    if user.entitlement == Entitlement.LIFETIME:
        return None
    return max(0, FREE_DAILY_MESSAGE_LIMIT - (user.message_count if _is_day_running(user, now) else 0))


def record_message(user: User, local_now: datetime) -> None:
    """Count one message. `local_now` carries the device's time zone."""
    if not _is_day_running(user, local_now):
        day = local_now.date()
        user.message_date = max(day, user.message_date + ONE_DAY) if user.message_date else day
        user.message_day_ends_at = datetime.combine(user.message_date + ONE_DAY, time(), local_now.tzinfo)
        user.message_count = 0
    user.message_count += 1


def _is_day_running(user: User, now: datetime) -> bool:
    return user.message_day_ends_at is not None and now < user.message_day_ends_at
