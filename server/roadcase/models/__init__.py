"""The database tables. Importing this package registers all of them for Alembic."""

from roadcase.models.accounts import CompanyRow, UserRow
from roadcase.models.events import EventCrewRow, EventRow, PickLineRow
from roadcase.models.incidents import IncidentRow, MaintenanceOrderRow, PhotoRow
from roadcase.models.items import ItemCodeRow, ItemRow
from roadcase.models.movements import MovementItemRow, MovementRow
from roadcase.models.operations import OperationRow
from roadcase.models.scans import ScanEventRow, ScanReversalRow
from roadcase.models.sign_in import RateLimitRow, SignInCodeRow
from roadcase.models.timekeeping import AttendanceRow, PunchRow

__all__ = [
    "AttendanceRow",
    "CompanyRow",
    "EventCrewRow",
    "EventRow",
    "IncidentRow",
    "ItemCodeRow",
    "ItemRow",
    "MaintenanceOrderRow",
    "MovementItemRow",
    "MovementRow",
    "OperationRow",
    "PhotoRow",
    "PickLineRow",
    "PunchRow",
    "RateLimitRow",
    "ScanEventRow",
    "ScanReversalRow",
    "SignInCodeRow",
    "UserRow",
]
