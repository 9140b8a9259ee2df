import sys

from roadcase.cli.main import main

sys.exit(main())
