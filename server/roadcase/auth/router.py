from fastapi import APIRouter

from roadcase.auth.schemas import (
    CodeRequest,
    CodeVerifyRequest,
    LoginRequest,
    PasswordChangeRequest,
    SessionResponse,
)

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
def log_in(body: LoginRequest) -> SessionResponse:
    raise NotImplementedError


@router.post("/code/request", status_code=202)
def request_code(body: CodeRequest) -> None:
    raise NotImplementedError


@router.post("/code/verify")
def verify_code(body: CodeVerifyRequest) -> SessionResponse:
    raise NotImplementedError


@router.post("/password")
def change_password(body: PasswordChangeRequest) -> SessionResponse:
    raise NotImplementedError
