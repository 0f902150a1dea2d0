import pytest
from sqlalchemy import select

from plainlab.account.models import User


def get_email(resources):
    with resources.open_read_session() as session:
        return session.scalar(select(User.email))


def fail_after_changing_the_email(resources):
    with resources.open_session() as session:
        session.scalar(select(User)).email = "changed@example.com"
        session.flush()
        raise RuntimeError("failure after the flush")


def test_read_session_saves_no_change(account, resources):
    with resources.open_read_session() as session:
        session.scalar(select(User)).email = "changed@example.com"
        session.scalar(select(User))
    assert get_email(resources) == "anna@example.com"


def test_connection_of_a_read_session_is_transactional_for_its_next_user(account, resources):
    resources.engine.dispose()
    get_email(resources)
    with pytest.raises(RuntimeError, match="after the flush"):
        fail_after_changing_the_email(resources)
    assert get_email(resources) == "anna@example.com"
