from fastapi import APIRouter, BackgroundTasks, Request, Response

from roadcase.auth.dependencies import CurrentUser
from roadcase.auth.rate_limits import UNUSED_CODE_REQUESTS, Attempt, count_attempt
from roadcase.auth.schemas import (
    CodeRequest,
    CodeVerifyRequest,
    LoginRequest,
    PasswordChangeRequest,
    SessionResponse,
    User,
)
from roadcase.auth.service import authenticate_code, authenticate_password, set_password
from roadcase.auth.sign_in_codes import send_code
from roadcase.auth.tokens import create_token
from roadcase.database import EngineDep, open_session
from roadcase.errors import ApiError, describe_errors
from roadcase.models import UserRow
from roadcase.settings import Settings, SettingsDep

router = APIRouter(prefix="/auth", tags=["auth"], responses=describe_errors(429))

WRONG_CODE_MESSAGE = "The code is incorrect, expired or already used."


def _build_attempt(request: Request, email: str) -> Attempt:
    return Attempt(email, request.client.host if request.client else "unknown")


def _build_session_response(settings: Settings, user: UserRow) -> SessionResponse:
    return SessionResponse(
        token=create_token(settings, user),
        user=User(**user.model_dump(), has_password=user.password_hash is not None),
    )


@router.post("/login", responses=describe_errors(401))
def log_in(
    body: LoginRequest, request: Request, engine: EngineDep, settings: SettingsDep
) -> SessionResponse:
    with open_session(engine) as session:
        user = authenticate_password(session, _build_attempt(request, body.email), body.password)
    if user is None:
        raise ApiError(401, "invalid_credentials", "The email or the password is incorrect.")
    return _build_session_response(settings, user)


@router.post("/code/request", status_code=202, response_class=Response)
def request_code(
    body: CodeRequest,
    request: Request,
    engine: EngineDep,
    settings: SettingsDep,
    background_tasks: BackgroundTasks,
) -> None:
    """Emails a code. The account is looked up after the response, which is the same for all."""
    with open_session(engine) as session:
        count_attempt(session, UNUSED_CODE_REQUESTS, _build_attempt(request, body.email))
    accept_language = request.headers.get("Accept-Language", "")
    background_tasks.add_task(
        send_code, engine, settings, request.app.state.mailer, body.email, accept_language
    )


@router.post("/code/verify", responses=describe_errors(401))
def verify_code(
    body: CodeVerifyRequest, request: Request, engine: EngineDep, settings: SettingsDep
) -> SessionResponse:
    with open_session(engine) as session:
        user = authenticate_code(session, settings, _build_attempt(request, body.email), body.code)
    if user is None:
        raise ApiError(401, "invalid_code", WRONG_CODE_MESSAGE)
    return _build_session_response(settings, user)


@router.post("/password", responses=describe_errors(401, 403))
def change_password(
    body: PasswordChangeRequest,
    request: Request,
    current_user: CurrentUser,
    engine: EngineDep,
    settings: SettingsDep,
) -> SessionResponse:
    """Sets the password and revokes all earlier tokens. A wrong proof gives 403, not 401."""
    attempt = _build_attempt(request, current_user.email)
    with open_session(engine) as session:
        if body.current_password:
            user = authenticate_password(session, attempt, body.current_password)
            refusal = ApiError(403, "wrong_password", "currentPassword is incorrect.")
        else:
            user = authenticate_code(session, settings, attempt, body.code or "")
            refusal = ApiError(403, "invalid_code", WRONG_CODE_MESSAGE)
        if user is None:
            raise refusal
        set_password(session, user, body.new_password)
        session.commit()
    return _build_session_response(settings, user)
