from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo, available_timezones

from sqlmodel import Session, select

from roadcase.backoffice.errors import BackOfficeError, format_list
from roadcase.backoffice.tables.cells import get_match_key, parse_name
from roadcase.models import CompanyRow


@dataclass(frozen=True)
class CompanyScope:
    """A transaction on one company's data. Services write to it, and their caller commits."""

    session: Session
    company_id: UUID
    time_zone: ZoneInfo


def create_company(session: Session, name: str, time_zone: str) -> CompanyRow:
    zone_by_key = {zone.casefold(): zone for zone in available_timezones()}
    if time_zone.casefold() not in zone_by_key:
        raise BackOfficeError(f"{time_zone!r} is not a time zone name such as Europe/London.")
    company = CompanyRow(name=parse_name(name), time_zone=zone_by_key[time_zone.casefold()])
    session.add(company)
    session.flush()
    return company


def list_companies(session: Session) -> Sequence[CompanyRow]:
    return session.exec(select(CompanyRow).order_by(CompanyRow.name)).all()


def open_company(session: Session, id_or_name: str | None) -> CompanyScope:
    """Select the company of `id_or_name`, or with None the only company."""
    companies = list_companies(session)
    if not companies:
        raise BackOfficeError("There is no company yet. Run `roadcase company create`.")
    matches = [
        company
        for company in companies
        if id_or_name is None
        or get_match_key(id_or_name) in (str(company.id), get_match_key(company.name))
    ]
    if not matches:
        raise BackOfficeError(f"No company has the id or name {id_or_name!r}.")
    if len(matches) > 1:
        choices = format_list(f"{company.id} ({company.name})" for company in matches)
        raise BackOfficeError(f"Choose a company with --company: {choices}.")
    return CompanyScope(session, matches[0].id, ZoneInfo(matches[0].time_zone))
