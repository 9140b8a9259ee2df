"""Routes with which end-to-end tests arrange and inspect data. Only the test server has them."""

from typing import Literal
from uuid import UUID, uuid4

from fastapi import APIRouter, Request
from pydantic.alias_generators import to_camel
from sqlmodel import SQLModel, select

from dev.company_builder import create_company
from dev.company_description import CompanyDescription, CreatedCompany, Description
from dev.demo.seed import seed_demo_company
from dev.mailers import DirectoryMailer
from roadcase import models
from roadcase.auth.service import revoke_tokens
from roadcase.database import EngineDep, open_session
from roadcase.errors import ApiError
from roadcase.settings import SettingsDep

router = APIRouter(prefix="/dev")

TABLES_BY_KIND: dict[str, type[SQLModel]] = {
    "attendance": models.AttendanceRow,
    "events": models.EventRow,
    "incidents": models.IncidentRow,
    "items": models.ItemRow,
    "lines": models.PickLineRow,
    "movements": models.MovementRow,
    "operations": models.OperationRow,
    "orders": models.MaintenanceOrderRow,
    "photos": models.PhotoRow,
    "punches": models.PunchRow,
    "scanEvents": models.ScanEventRow,
    "scanReversals": models.ScanReversalRow,
}


class DemoOptions(Description):
    time_zone: str = "UTC"


@router.post("/companies")
def create_described_company(
    description: CompanyDescription, engine: EngineDep, settings: SettingsDep
) -> CreatedCompany:
    try:
        with open_session(engine) as session:
            return create_company(session, settings, uuid4(), description)
    except KeyError as error:
        raise ApiError(422, "unknown_key", f"No item or user has the key {error}.") from error


@router.post("/companies/demo")
def create_demo_company(
    engine: EngineDep, settings: SettingsDep, options: DemoOptions | None = None
) -> CreatedCompany:
    time_zone = (options or DemoOptions()).time_zone
    with open_session(engine) as session:
        return seed_demo_company(session, settings, uuid4(), time_zone, logins=[])


@router.get("/companies/{company_id}/records/{kind}")
def list_records(company_id: UUID, kind: str, engine: EngineDep) -> list[dict[str, object]]:
    if kind not in TABLES_BY_KIND:
        raise ApiError(404, "unknown_kind", f"kind must be one of {', '.join(TABLES_BY_KIND)}.")
    with open_session(engine) as session:
        rows = session.exec(select(TABLES_BY_KIND[kind]).filter_by(company_id=company_id)).all()
    return [{to_camel(name): value for name, value in row.model_dump().items()} for row in rows]


@router.get("/sign-in-code")
def get_sign_in_code(email: str, request: Request) -> dict[Literal["code"], str]:
    mailer: DirectoryMailer = request.app.state.mailer
    code = mailer.read_code(email)
    if code is None:
        raise ApiError(404, "no_code", f"No code has been sent to {email}.")
    return {"code": code}


@router.post("/users/{user_id}/revoke-tokens", status_code=204)
def revoke_user_tokens(user_id: UUID, engine: EngineDep) -> None:
    with open_session(engine) as session, session.begin():
        revoke_tokens(session, user_id)


@router.get("/database")
def get_database_url(settings: SettingsDep) -> dict[Literal["url"], str]:
    return {"url": settings.database_url}
