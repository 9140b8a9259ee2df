from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from roadcase.enums import Role
from roadcase.wire import WireModel

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256
MAX_EMAIL_LENGTH = 254
MAX_SIGN_IN_CODE_LENGTH = 32

# An email is only looked up here, so any text that PostgreSQL accepts is treated as unknown.
Email = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, to_lower=True, max_length=MAX_EMAIL_LENGTH, pattern=r"^[^\x00]+$"
    ),
]
Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH)]
SignInCode = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_SIGN_IN_CODE_LENGTH)
]


class LoginRequest(WireModel):
    email: Email
    password: Password


class CodeRequest(WireModel):
    email: Email


class CodeVerifyRequest(WireModel):
    email: Email
    code: SignInCode


class PasswordChangeRequest(WireModel):
    """Takes either `currentPassword` or an emailed `code` as proof."""

    new_password: Password = Field(min_length=MIN_PASSWORD_LENGTH)
    current_password: Password | None = None
    code: SignInCode | None = None

    @model_validator(mode="after")
    def check_single_proof(self) -> Self:
        if bool(self.current_password) == bool(self.code):
            raise ValueError("exactly one of currentPassword and code is required")
        return self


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
