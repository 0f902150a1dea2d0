"""The two test logins."""

from sqlalchemy import select

from dev.demo_history import seed_demo_history
from plainlab.account.models import Entitlement, User
from plainlab.account.service import get_or_create_user
from plainlab.enums import Language
from plainlab.resources import Resources

EMPTY_ACCOUNT_EMAIL = "new@example.com"
DEMO_ACCOUNT_EMAIL = "demo@example.com"


def seed_logins(resources: Resources) -> None:
    """Create the accounts that do not exist yet."""
    with resources.open_session() as session:
        get_or_create_user(session, EMPTY_ACCOUNT_EMAIL, Language.EN)
        if session.scalar(select(User).where(User.email == DEMO_ACCOUNT_EMAIL)):
            return
        demo_user = get_or_create_user(session, DEMO_ACCOUNT_EMAIL, Language.EN)
        demo_user.entitlement = Entitlement.LIFETIME
    seed_demo_history(resources, demo_user.id)
