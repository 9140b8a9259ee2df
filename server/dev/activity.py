"""Records what staff did through the push service, so that the derived state is the real one."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlmodel import Session

from dev.company_description import CreatedCompany
from roadcase.auth.tokens import Caller
from roadcase.enums import IncidentCategory, OrderResult, ScanMethod, ScanStage
from roadcase.incidents.schemas import IncidentInput
from roadcase.maintenance.schemas import MaintenanceOrderInput
from roadcase.models import UserRow
from roadcase.scans.schemas import ScanEventInput
from roadcase.sync.push import apply_push
from roadcase.sync.schemas import Operation

DEVICE_ID = "seed"
SCANS_PER_OPERATION = 1000


@dataclass(frozen=True)
class ActivityRecorder:
    """Pushes records for the users, items and events of `company`, named by key."""

    session: Session
    company: CreatedCompany

    def push_operation(self, user_key: str, operation: Operation) -> None:
        user = self.session.get_one(UserRow, self.company.users[user_key].id)
        caller = Caller(user.id, user.company_id, user.role, user.email)
        for result in apply_push(self.session, caller, DEVICE_ID, [operation]):
            if result.status == "rejected":
                raise ValueError(f"{result.record_type} of {user_key} rejected: {result.reason}")

    def record_scans(
        self,
        user_key: str,
        item_keys: Iterable[str],
        stage: ScanStage,
        first_scan_at: datetime,
        *,
        interval: timedelta = timedelta(0),
        event_id: UUID | None = None,
        movement_id: UUID | None = None,
    ) -> None:
        scans = [
            ScanEventInput(
                id=uuid4(),
                item_id=self.company.item_ids[key],
                event_id=event_id,
                movement_id=movement_id,
                stage=stage,
                method=ScanMethod.QR,
                at=first_scan_at + index * interval,
            )
            for index, key in enumerate(item_keys)
        ]
        for offset in range(0, len(scans), SCANS_PER_OPERATION):
            batch = scans[offset : offset + SCANS_PER_OPERATION]
            self.push_operation(user_key, Operation(id=uuid4(), scan_events=batch))

    def record_incident(
        self,
        user_key: str,
        item_key: str | None,
        category: IncidentCategory,
        description: str,
        at: datetime,
        *,
        event_id: UUID | None = None,
    ) -> MaintenanceOrderInput | None:
        """Report an incident. Damage to an item opens an order, which is returned."""
        item_id = self.company.item_ids[item_key] if item_key else None
        incident_id = uuid4()
        order = None
        if item_id and category is IncidentCategory.DAMAGE:
            order = MaintenanceOrderInput(
                id=uuid4(), item_id=item_id, incident_id=incident_id, opened_at=at
            )
        incident = IncidentInput(
            id=incident_id,
            item_id=item_id,
            event_id=event_id,
            category=category,
            description=description,
            photo_ids=[],
            at=at,
            send_to_maintenance=order is not None,
            never_returned=False,
        )
        orders = [order] if order else []
        self.push_operation(
            user_key, Operation(id=uuid4(), incidents=[incident], maintenance_orders=orders)
        )
        return order

    def close_order(
        self, user_key: str, order: MaintenanceOrderInput, result: OrderResult, at: datetime
    ) -> None:
        closed_order = MaintenanceOrderInput.model_validate(
            order.model_dump() | {"closed_at": at, "result": result}
        )
        self.push_operation(user_key, Operation(id=uuid4(), maintenance_orders=[closed_order]))
