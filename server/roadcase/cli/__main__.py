"""The process entry point, which configures the garbage collector before any library loads."""

import gc
import sys

# Loaded modules and parsed rows stay alive until exit. At the default threshold of 700, the
# collector traverses them repeatedly and frees nothing.
ALLOCATIONS_PER_COLLECTION = 200_000


def run_process() -> int:
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
    from roadcase.cli.main import main

    gc.freeze()
    return main()


if __name__ == "__main__":
    sys.exit(run_process())
