"""The classifier's training messages."""

from dataclasses import dataclass
from functools import cache

from plainlab.assistant.data_files import read_data_file
from plainlab.assistant.intents import Intent
from plainlab.assistant.understanding.words import fold_word, split_message
from plainlab.enums import Language

# What stands for a test's name and for a date in the classifier's input. No message can contain either.
TEST_PLACEHOLDER = "§"
DATE_PLACEHOLDER = "¤"
_PLACEHOLDERS = {"X": TEST_PLACEHOLDER, "DATE": DATE_PLACEHOLDER}


@dataclass(frozen=True, slots=True)
class Example:
    words: tuple[str, ...]
    intent: Intent


@cache
def load_examples() -> list[Example]:
    return [
        Example(tuple(_PLACEHOLDERS.get(word) or fold_word(word) for word in split_message(text)), Intent(intent))
        for language in Language
        for intent, texts in read_data_file(f"examples/{language}.yaml").items()
        for text in texts
    ]


@cache
def load_example_words() -> frozenset[str]:
    return frozenset(word for example in load_examples() for word in example.words)
