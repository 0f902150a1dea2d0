"""FastAPI dependencies that every router shares."""

from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from plainlab.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    return cast(Resources, connection.app.state.resources)


AppResources = Annotated[Resources, Depends(get_resources)]


async def open_request_session(request: Request) -> AsyncIterator[Session]:
    """Yield a read session for a GET request, and a transaction for any other."""
    resources = await get_resources(request)
    # Waiting for a connection in the thread pool could occupy every thread and starve the requests that hold one.
    async with request.app.state.connection_semaphore:
        if request.method == "GET":
            with resources.open_read_session() as session:
                yield session
        else:
            async with contextmanager_in_threadpool(resources.open_session()) as session:
                yield session


# The function scope commits before the response is sent.
DatabaseSession = Annotated[Session, Depends(open_request_session, scope="function")]
