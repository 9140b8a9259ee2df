from uuid import UUID

from pydantic import Field

from roadcase.enums import Role
from roadcase.wire import WireModel

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256


class LoginRequest(WireModel):
    email: str
    password: str


class CodeRequest(WireModel):
    email: str


class CodeVerifyRequest(WireModel):
    email: str
    code: str


class PasswordChangeRequest(WireModel):
    new_password: str = Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
    current_password: str | None = None
    code: str | None = None


class User(WireModel):
    id: UUID
    name: str
    role: Role
    company_id: UUID
    email: str
    has_password: bool


class SessionResponse(WireModel):
    token: str
    user: User
