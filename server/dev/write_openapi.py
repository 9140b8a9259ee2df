"""Write openapi.json, or with --check fail if it is stale."""

import argparse
import json
import secrets
import sys
from email.message import EmailMessage
from pathlib import Path

from pydantic import SecretStr

from roadcase.main import create_app
from roadcase.settings import Settings

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


class UnusedMailer:
    async def send_message(self, message: EmailMessage) -> None:
        raise RuntimeError("Generating the OpenAPI document must not send mail")


def render_openapi() -> str:
    # The app never starts, so it opens no connection to database_url.
    settings = Settings(database_url="postgresql://", jwt_secret=SecretStr(secrets.token_hex(32)))
    return json.dumps(create_app(settings, UnusedMailer()).openapi(), indent=2) + "\n"


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--check", action="store_true")
    if not parser.parse_args().check:
        OPENAPI_PATH.write_text(render_openapi())
    elif OPENAPI_PATH.read_text() != render_openapi():
        sys.exit(f"{OPENAPI_PATH.name} is stale. Run `npm run generate:api`.")


if __name__ == "__main__":
    main()
