import re


class ConsoleMailer:
    """Prints each sign-in code instead of sending it, and remembers the latest one of each address."""

    def __init__(self) -> None:
        self.codes_by_recipient: dict[str, str] = {}

    def send(self, recipient: str, subject: str, body: str) -> None:
        code = re.findall(r"\d{6}", body)[0]
        self.codes_by_recipient[recipient] = code
        print(f"Sign-in code for {recipient}: {code}", flush=True)
