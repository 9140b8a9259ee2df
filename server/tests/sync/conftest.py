import pytest
from sqlmodel import select

from roadcase.enums import Role
from roadcase.models import ScanEventRow
from tests.sync.phone import Phone


@pytest.fixture
def create_phone(client, company):
    return lambda role=Role.LEAD: Phone(client, company, company.add_user(role))


@pytest.fixture
def item(company):
    return company.add_item()


@pytest.fixture
def event(company, item):
    return company.add_event([item])


@pytest.fixture
def list_scans(session, company):
    query = select(ScanEventRow).where(ScanEventRow.company_id == company.id)
    return lambda: session.exec(query).all()
