from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from roadcase.auth.tokens import Caller, TokenClaims, decode_token, load_caller
from roadcase.database import EngineDep
from roadcase.settings import SettingsDep


async def get_token_claims(
    settings: SettingsDep,
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
) -> TokenClaims:
    return decode_token(settings, credentials.credentials)


# For a route that calls `authenticate_claims` in its own transaction. Others take CurrentUser.
TokenClaimsDep = Annotated[TokenClaims, Depends(get_token_claims)]


def get_current_user(engine: EngineDep, claims: TokenClaimsDep) -> Caller:
    return load_caller(engine, claims)


CurrentUser = Annotated[Caller, Depends(get_current_user)]
