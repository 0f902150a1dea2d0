"""Sign-in by e-mail code. Nothing here looks at accounts, so a response cannot reveal whether one exists."""

import hmac
import secrets
from datetime import timedelta
from pathlib import Path

import yaml
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from plainlab.auth.mailer import Mailer
from plainlab.auth.models import SignInCode
from plainlab.database import get_current_time
from plainlab.enums import Language
from plainlab.settings import Settings

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

MESSAGES = yaml.safe_load(Path(__file__).with_name("code_messages.yaml").read_text(encoding="utf-8"))


def compute_keyed_hash(settings: Settings, text: str) -> str:
    """A plain hash of six digits or of an address could be reversed by trying them all; a keyed one cannot."""
    return hmac.new(settings.secret_key.get_secret_value().encode(), text.encode(), "sha256").hexdigest()


def send_code(session: Session, settings: Settings, mailer: Mailer, email: str, language: Language) -> None:
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    columns = {
        "code_hash": compute_keyed_hash(settings, f"{email}:{code}"),
        "attempt_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    statement = insert(SignInCode).values(email=email, **columns)
    session.execute(statement.on_conflict_do_update(index_elements=[SignInCode.email], set_=columns))
    message = MESSAGES[language]
    mailer.send(email, message["subject"], message["body"].format(code=code, minutes=CODE_LIFETIME_MINUTES))


def redeem_code(session: Session, settings: Settings, email: str, code: str) -> bool:
    """Consume the address's code if `code` matches it; otherwise count a failed attempt."""
    stored_code = session.get(SignInCode, email, with_for_update=True)
    if not stored_code or stored_code.expires_at <= get_current_time():
        return False
    if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        return False
    if not hmac.compare_digest(stored_code.code_hash, compute_keyed_hash(settings, f"{email}:{code}")):
        stored_code.attempt_count += 1
        # The request ends in an error, whose rollback must not undo the count.
        session.commit()
        return False
    session.delete(stored_code)
    return True
