"""Removes the development database, Redis keys and files: `python -m dev.drop`."""

from dev.database import drop_storage
from dev.settings import DevSettings

if __name__ == "__main__":
    drop_storage(DevSettings())
