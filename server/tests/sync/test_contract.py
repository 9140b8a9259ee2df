"""Runs the cases that the app's rules also run."""

import json
from collections import defaultdict
from pathlib import Path
from uuid import UUID, uuid4

import pytest
from pydantic.alias_generators import to_snake

from roadcase.enums import CodeType, Role
from roadcase.items.codes import normalize_code
from roadcase.models import PickLineRow
from tests.sync.phone import Phone
from tests.sync.records import build_record

CONTRACT_DIRECTORY = Path(__file__).parents[3] / "contract"
CODES = json.loads((CONTRACT_DIRECTORY / "codes.json").read_text())
DERIVED_STATE = json.loads((CONTRACT_DIRECTORY / "derivedState.json").read_text())
ID_FIELD_SUFFIXES = ("Id", "Ids", "By")


def replace_symbols(value, uuids, field_name=""):
    """Copy `value`, with each symbolic id replaced by its entry in `uuids`."""
    if isinstance(value, dict):
        return {name: replace_symbols(child, uuids, name) for name, child in value.items()}
    if isinstance(value, list):
        return [replace_symbols(child, uuids, field_name) for child in value]
    if isinstance(value, str) and (field_name == "id" or field_name.endswith(ID_FIELD_SUFFIXES)):
        return ":".join(str(uuids[symbol]) for symbol in value.split(":"))
    return value


def create_initial_state(client, company, state):
    """Store the users, events, items and lines of `state`, and return a phone by user id."""
    users = {
        user["id"]: company.add_user(Role(user["role"]), id=UUID(user["id"]))
        for user in state["users"]
    }
    for event in state["events"]:
        company.add_event(crew=[users[id_] for id_ in event["crewIds"]], id=UUID(event["id"]))
    for item in state["items"]:
        fields = {to_snake(name): value for name, value in item.items()}
        company.add_item(**fields | {"id": UUID(item["id"])})
    for line_id in state["lineIds"]:
        event_id, item_id = map(UUID, line_id.split(":"))
        company.add_row(PickLineRow, event_id=event_id, item_id=item_id)
    return {user_id: Phone(client, company, user) for user_id, user in users.items()}


def select_fields(record, names):
    return {name: sorted(record[name]) if name == "returnedIds" else record[name] for name in names}


@pytest.mark.parametrize("case", CODES["cases"], ids=lambda case: case["name"])
def test_code_normalization(case):
    assert normalize_code(CodeType(case["codeType"]), case["input"]) == case["expected"]


@pytest.mark.parametrize("case", DERIVED_STATE["cases"], ids=lambda case: case["name"])
def test_derived_state(client, company, case):
    state = replace_symbols(DERIVED_STATE | case | {"cases": None}, defaultdict(uuid4))
    phones = create_initial_state(client, company, state)

    for operation in state["operations"]:
        phone = phones[operation.pop("userId")]
        results = phone.push_operations(build_record(**operation))
        assert {result["reason"] for result in results} <= {None, "stale_stage"}

    # A pull from zero would skip the closed records, whose times are old.
    page = phone.pull_page(since=1)
    page["lines"] = [line for line in page["lines"] if not line["deleted"]]
    removed_line_ids = state["expected"].pop("removedLineIds", [])
    assert {line["id"] for line in page["lines"]}.isdisjoint(removed_line_ids)
    for list_name, expected_records in state["expected"].items():
        records = {record["id"]: record for record in page[list_name]}
        for expected in expected_records:
            actual = records[expected["id"]]
            assert select_fields(actual, expected) == select_fields(expected, expected)
