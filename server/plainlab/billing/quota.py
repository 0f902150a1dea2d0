from plainlab.account.models import Entitlement, User

FREE_REPORT_LIMIT = 3


def count_remaining_reports(user: User) -> int | None:
    """Return how many more reports the user may have analysed, or None if there is no limit."""
    if user.entitlement == Entitlement.LIFETIME:
        return None
    return max(0, FREE_REPORT_LIMIT - user.analysed_report_count)
