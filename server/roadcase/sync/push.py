"""Applies a push: one transaction, one savepoint for each operation."""

from collections.abc import Sequence
from uuid import UUID

from psycopg.errors import ForeignKeyViolation, UniqueViolation
from sqlalchemy.exc import DataError, DBAPIError, IntegrityError
from sqlmodel import Session

from roadcase.auth.tokens import Caller
from roadcase.enums import RejectionReason
from roadcase.errors import OperationRejectedError
from roadcase.sync.operations import apply_operation
from roadcase.sync.results import Outcome, build_results
from roadcase.sync.schemas import InvalidOperation, Operation, RecordResult
from roadcase.versioning import REQUEST_LOCK_TIMEOUT_MS, CompanyWrite, begin_write

# Stores new operations as accepted. The SELECT sees the table as it was before the INSERT.
REGISTER_OPERATIONS = """
    WITH inserted AS (
        INSERT INTO operations (id, company_id, user_id, device_id, received_at, stale_line_ids)
        SELECT unnest(CAST(:operation_ids AS uuid[])), :company_id, :user_id, :device_id, :now, '{}'
        ON CONFLICT (id, company_id) DO NOTHING
    )
    SELECT id, rejection_reason, stale_line_ids FROM operations
    WHERE id = ANY(:operation_ids) AND company_id = :company_id
"""

UPDATE_OUTCOME = """
    UPDATE operations SET rejection_reason = :rejection_reason, stale_line_ids = :stale_line_ids
    WHERE id = :id AND company_id = :company_id
"""


def register_operations(
    write: CompanyWrite, user: Caller, device_id: str, operations: Sequence[Operation]
) -> dict[UUID, Outcome]:
    """Store the new `operations`, and return the outcomes of those that were pushed before."""
    rows = write.execute_sql(
        REGISTER_OPERATIONS,
        operation_ids=[operation.id for operation in operations],
        user_id=user.id,
        device_id=device_id,
    )
    return {row.id: Outcome(row.rejection_reason, row.stale_line_ids) for row in rows}


def get_rejection_reason(error: OperationRejectedError | DBAPIError) -> RejectionReason:
    if isinstance(error, OperationRejectedError):
        return error.reason
    match error.orig:
        case ForeignKeyViolation():
            return RejectionReason.UNKNOWN_REFERENCE
        case UniqueViolation(diag=diagnostic) if diagnostic.table_name == "item_codes":
            return RejectionReason.CODE_IN_USE
        case _:
            return RejectionReason.INVALID_RECORD


def apply_in_savepoint(
    write: CompanyWrite, user: Caller, device_id: str, operation: Operation
) -> Outcome:
    connection = write.session.connection()
    # The commit releases the savepoints, which `begin_nested` does in one more round trip each.
    connection.exec_driver_sql("SAVEPOINT operation")
    try:
        return Outcome(stale_line_ids=apply_operation(write, user, device_id, operation))
    except (OperationRejectedError, IntegrityError, DataError) as error:
        connection.exec_driver_sql("ROLLBACK TO SAVEPOINT operation")
        return Outcome(get_rejection_reason(error))


def commit_operations(
    session: Session, user: Caller, device_id: str, operations: Sequence[Operation]
) -> dict[UUID, Outcome]:
    write = begin_write(session, user.company_id, lock_timeout_ms=REQUEST_LOCK_TIMEOUT_MS)
    # Read under the lock, so that a retry that overtakes its original applies only once.
    outcomes = register_operations(write, user, device_id, operations)
    if all(operation.id in outcomes for operation in operations):
        session.rollback()
        return outcomes

    for operation in operations:
        if operation.id in outcomes:
            continue
        outcome = outcomes[operation.id] = apply_in_savepoint(write, user, device_id, operation)
        if outcome.rejection_reason or outcome.stale_line_ids:
            write.execute_sql(
                UPDATE_OUTCOME,
                id=operation.id,
                rejection_reason=outcome.rejection_reason and outcome.rejection_reason.value,
                stale_line_ids=outcome.stale_line_ids,
            )
    session.commit()
    return outcomes


def apply_push(
    session: Session,
    user: Caller,
    device_id: str,
    operations: Sequence[Operation | InvalidOperation],
) -> list[RecordResult]:
    """Apply `operations` in order and commit. A repeated operation gets its stored outcome."""
    valid_operations = [operation for operation in operations if isinstance(operation, Operation)]
    outcomes = commit_operations(session, user, device_id, valid_operations)
    results = []
    for operation in operations:
        if isinstance(operation, Operation):
            results += build_results(operation, outcomes[operation.id])
        else:
            results += build_results(operation, Outcome(RejectionReason.INVALID_RECORD))
    return results
