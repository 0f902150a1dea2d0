"""The API's development entry point: `uvicorn dev.api:app`."""

from dev.app import create_dev_app
from dev.router import router
from dev.settings import DevSettings
from plainlab.operations.logs import configure_logging

configure_logging()
app = create_dev_app(DevSettings())
app.state.assistant.preload()
app.include_router(router)
