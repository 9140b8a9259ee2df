from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from roadcase.auth.tokens import authenticate_token
from roadcase.database import EngineDep
from roadcase.models import UserRow
from roadcase.settings import SettingsDep


def get_current_user(
    engine: EngineDep,
    settings: SettingsDep,
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
) -> UserRow:
    return authenticate_token(engine, settings, credentials.credentials)


CurrentUser = Annotated[UserRow, Depends(get_current_user)]
