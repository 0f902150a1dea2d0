from plainlab.assistant.answers.answer import Answer
from plainlab.assistant.assistant import Reply
from plainlab.assistant.records import ProfileRecords
from plainlab.assistant.topic import Topic

FIXED_ANSWER = Answer("This is the fake assistant. It gives this answer to every message.")


class FakeAssistant:
    """The dev API uses it when USE_FAKE_ASSISTANT=true."""

    def preload(self) -> None:
        """There is nothing to load."""

    def reply(self, text: str, records: ProfileRecords, previous: Topic | None) -> Reply:
        return Reply(FIXED_ANSWER, None)
