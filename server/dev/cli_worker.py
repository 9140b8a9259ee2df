"""Run many `roadcase` commands in one process, which spares a test the start-up time of each.

Each input line is a JSON list of arguments. Each output line is `{"exitCode", "output"}`.
"""

import io
import json
import sys
from contextlib import redirect_stderr, redirect_stdout

from roadcase.cli.main import main

if __name__ == "__main__":
    for line in sys.stdin:
        output = io.StringIO()
        with redirect_stdout(output), redirect_stderr(output):
            exit_code = main(json.loads(line))
        print(json.dumps({"exitCode": exit_code, "output": output.getvalue()}), flush=True)
