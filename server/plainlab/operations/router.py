from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import select

from plainlab.dependencies import AppResources, DatabaseSession

router = APIRouter(include_in_schema=False)


@router.get("/health", status_code=HTTPStatus.NO_CONTENT)
async def check_health() -> None:
    """Succeed while the process serves requests."""


@router.get("/ready", status_code=HTTPStatus.NO_CONTENT)
def check_readiness(session: DatabaseSession, resources: AppResources) -> None:
    """Succeed while PostgreSQL and Redis answer."""
    session.execute(select(1))
    resources.redis.ping()
