from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from sundue.schemas import ApiModel
from sundue.services import ServicesDep

router = APIRouter(tags=["operations"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
def get_health(services: ServicesDep) -> Health:
    """Answers 503 while this process cannot reach the database."""
    with services.database.begin() as session:
        session.execute(select(1))
    return Health()
