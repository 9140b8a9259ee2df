from uuid import UUID

from sqlmodel import Session

from roadcase.versioning import begin_write


def reset_sync(session: Session, company_id: UUID) -> None:
    """Make every phone of `company_id` pull from zero, as a database restore requires.

    The caller commits.
    """
    write = begin_write(session, company_id)
    write.execute_sql("UPDATE companies SET sync_epoch = gen_random_uuid() WHERE id = :company_id")
