"""FastAPI dependencies that every router shares."""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated, cast

from fastapi import Depends, Request
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from plainlab.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    return cast(Resources, connection.app.state.resources)


AppResources = Annotated[Resources, Depends(get_resources)]


async def reserve_connection(request: Request) -> AsyncIterator[None]:
    """Wait for a pooled connection on the event loop.

    Waiting in the thread pool instead could occupy every thread and starve the requests that hold a connection.
    """
    async with request.app.state.connection_semaphore:
        yield


def open_request_session(
    resources: AppResources, _reservation: Annotated[None, Depends(reserve_connection, scope="function")]
) -> Iterator[Session]:
    with resources.open_session() as session:
        yield session


# The function scope commits before the response is sent.
DatabaseSession = Annotated[Session, Depends(open_request_session, scope="function")]
