"""Run the API on a seeded development database."""

import sys

try:
    from dev.server import main
except ModuleNotFoundError as error:
    sys.exit(f"The Python package {error.name!r} is missing. Run `poetry -C server install`.")

main()
