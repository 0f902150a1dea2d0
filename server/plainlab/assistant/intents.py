from enum import StrEnum, auto


class Intent(StrEnum):
    VALUE_LATEST = auto()
    VALUE_TREND = auto()
    VALUE_ON_DATE = auto()
    ANALYTE_MEANING = auto()
    OUT_OF_RANGE = auto()
    CHANGES = auto()
    REPORT_SUMMARY = auto()
    APPOINTMENT_QUESTIONS = auto()
    RETEST = auto()
    TEST_PREPARATION = auto()
    CYCLE = auto()
    TRACKER = auto()
    ILLNESS = auto()
    DIAGNOSIS_REQUEST = auto()
    TREATMENT_REQUEST = auto()
    EMERGENCY = auto()
    SMALL_TALK = auto()
    OUT_OF_SCOPE = auto()
    # "And my TSH?" It takes the previous message's intent, so it never leaves the understanding package.
    FOLLOW_UP = auto()


VALUE_INTENTS = frozenset({Intent.VALUE_LATEST, Intent.VALUE_TREND, Intent.VALUE_ON_DATE})
# The intents that can be about particular tests, which a follow-up then refers to.
ANALYTE_INTENTS = VALUE_INTENTS | {
    Intent.ANALYTE_MEANING,
    Intent.APPOINTMENT_QUESTIONS,
    Intent.RETEST,
    Intent.TEST_PREPARATION,
    Intent.DIAGNOSIS_REQUEST,
    Intent.TREATMENT_REQUEST,
}
