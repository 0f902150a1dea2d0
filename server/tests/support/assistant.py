"""Talks to the assistant through the API, or to its understanding directly."""

from dataclasses import replace
from datetime import date
from decimal import Decimal
from uuid import uuid4

from dev.fake_analyzer import FIXED_REPORT
from plainlab.analysis.printed import RowReviewReason
from plainlab.assistant.understanding.messages import understand_message
from plainlab.enums import Language

TODAY = date(2026, 10, 14)


def send_message(account, text, **fields):
    body = {"profileId": account.profile_id, "id": uuid4().hex, "text": text, "timeZone": "UTC"}
    return account.post("/assistant", json=body | fields)


def get_answer(account, text, **fields):
    return send_message(account, text, **fields).raise_for_status().json()["answer"]


def get_status(account):
    return account.get(f"/profiles/{account.profile_id}/assistant").raise_for_status().json()


def list_messages(account):
    return account.sync()["changed"]["chatMessages"]


def add_unconfirmed_ferritin(account, value, lab_date):
    row = replace(FIXED_REPORT.rows[0], value=Decimal(value), review_reason=RowReviewReason.DECIMAL_POINT)
    return account.add_printed_report(replace(FIXED_REPORT, rows=(row,), lab_date=lab_date))


def get_topic(text, language="en", previous=None):
    return understand_message(text, Language(language), TODAY, previous).topic
