"""Builders of pushed records, as JSON. An item, event or user argument is a row or an id."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from roadcase.wire import format_timestamp

START_TIME = datetime.now(UTC) - timedelta(days=1)


def get_id(row):
    return row and str(getattr(row, "id", row))


def format_time(**offset):
    """Format START_TIME plus `offset`, which takes the arguments of `timedelta`."""
    return format_timestamp(START_TIME + timedelta(**offset))


def build_record(**fields):
    return {"id": str(uuid4()), **fields}


def build_scan(item, stage="pick", event=None, **fields):
    defaults = {"itemId": get_id(item), "eventId": get_id(event), "stage": stage}
    return build_record(**defaults | {"method": "qr", "at": format_time()} | fields)


def build_line(event, item, stage="picked", replaces=None):
    return {
        "id": f"{get_id(event)}:{get_id(item)}",
        "eventId": get_id(event),
        "itemId": get_id(item),
        "stage": stage,
        "updatedAt": format_time(),
        "replacesItemId": get_id(replaces),
    }


def build_reversal(*scans):
    return build_record(scanEventIds=[scan["id"] for scan in scans], at=format_time())


def build_item(**fields):
    return build_record(**{"name": "Mixer", "category": "Audio", "isCase": False} | fields)


def build_assignment(item, code_type, code):
    return build_record(itemId=get_id(item), codeType=code_type, code=code, at=format_time())


def build_movement(items, **fields):
    defaults = {
        "reason": "",
        "destination": "Studio B",
        "expectedReturn": "2027-03-14",
        "itemIds": [get_id(item) for item in items],
        "createdAt": format_time(),
    }
    return build_record(**defaults | fields)


def build_incident(item=None, category="damage", **fields):
    defaults = {
        "itemId": get_id(item),
        "category": category,
        "description": "The lens is cracked.",
        "photoIds": [],
        "at": format_time(),
        "sendToMaintenance": False,
        "neverReturned": False,
    }
    return build_record(**defaults | fields)


def build_order(item, **fields):
    return build_record(**{"itemId": get_id(item), "openedAt": format_time()} | fields)


def build_attendance(event, user, status="present", **fields):
    keys = {"eventId": get_id(event), "userId": get_id(user)}
    return {"id": ":".join(keys.values()), **keys, "status": status, "at": format_time()} | fields


def build_punch(**fields):
    return build_record(**{"type": "in", "at": format_time(), "isEnteredLater": False} | fields)
