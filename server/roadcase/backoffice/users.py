from collections.abc import Sequence

from sqlmodel import select

from roadcase.auth.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from roadcase.auth.service import revoke_tokens, set_password
from roadcase.backoffice.companies import CompanyScope
from roadcase.backoffice.errors import BackOfficeError
from roadcase.backoffice.tables.cells import parse_email, parse_name
from roadcase.enums import Role
from roadcase.models import UserRow
from roadcase.versioning import begin_write


def list_users(scope: CompanyScope) -> Sequence[UserRow]:
    query = select(UserRow).where(UserRow.company_id == scope.company_id)
    return scope.session.exec(query.order_by(UserRow.name, UserRow.email)).all()


def get_user(scope: CompanyScope, email: str) -> UserRow:
    query = select(UserRow).where(UserRow.company_id == scope.company_id)
    user = scope.session.exec(query.where(UserRow.email == parse_email(email))).first()
    if user is None:
        raise BackOfficeError(f"No staff member has the email {email!r}.")
    return user


def create_user(scope: CompanyScope, email: str, name: str, role: Role) -> UserRow:
    email, name = parse_email(email), parse_name(name)
    write = begin_write(scope.session, scope.company_id)
    if scope.session.exec(select(UserRow.id).where(UserRow.email == email)).first():
        raise BackOfficeError(f"{email} already has an account.")
    user = UserRow(
        company_id=scope.company_id, version=write.version, email=email, name=name, role=role
    )
    scope.session.add(user)
    return user


def set_user_active(scope: CompanyScope, email: str, is_active: bool) -> UserRow:
    write = begin_write(scope.session, scope.company_id)
    user = get_user(scope, email)
    user.is_active = is_active
    user.version = write.version
    if not is_active:
        revoke_tokens(scope.session, user.id)
    return user


def set_user_password(scope: CompanyScope, user: UserRow, password: str) -> None:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise BackOfficeError(
            f"A password has {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters."
        )
    set_password(scope.session, user, password)
