"""Finds events by the reference that people write in files and commands."""

from functools import cached_property
from uuid import UUID

from sqlmodel import select

from roadcase.backoffice.codes import LeadingZeroIndex
from roadcase.backoffice.companies import CompanyScope
from roadcase.backoffice.tables.cells import CellValueError, get_match_key
from roadcase.models import EventRow


class EventIndex:
    """A company's events by reference, in any letter case."""

    def __init__(self, scope: CompanyScope) -> None:
        query = select(EventRow).where(EventRow.company_id == scope.company_id)
        self.event_by_key = {
            get_match_key(get_reference(event)): event for event in scope.session.exec(query)
        }

    @cached_property
    def leading_zeros(self) -> LeadingZeroIndex:
        return LeadingZeroIndex(self.event_by_key)

    def find_event(self, reference: str) -> EventRow | None:
        event = self.event_by_key.get(get_match_key(reference))
        if event is None:
            self.leading_zeros.check_value(reference)
        return event

    def get_event(self, reference: str) -> EventRow:
        event = self.find_event(reference)
        if event is None:
            raise CellValueError(f"no event has the reference {reference!r}.")
        return event


def find_event_id(scope: CompanyScope, reference: str | None) -> UUID | None:
    """Resolve an optional reference. An unknown one is an error."""
    return None if reference is None else EventIndex(scope).get_event(reference).id


def get_reference(event: EventRow) -> str:
    return event.reference or str(event.id)
