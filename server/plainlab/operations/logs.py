"""JSON logs that hold no health data."""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            "request_id": request_id.get(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[0]:
            # An exception's message can quote a report or a table row, so only its type and stack are logged.
            entry["exception"] = record.exc_info[0].__name__
            entry["stack"] = traceback.format_tb(record.exc_info[2])
        return json.dumps({key: value for key, value in entry.items() if value is not None}, default=str)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("plainlab").setLevel(logging.INFO)
    # uvicorn logs URLs with their ids and search terms; RequestLogMiddleware logs route templates instead.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn").handlers = [handler]
    logging.getLogger("uvicorn.error").setLevel(logging.WARNING)
