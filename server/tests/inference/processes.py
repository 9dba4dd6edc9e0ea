"""Runs real workers and servers for the tests that need them."""

import os
import subprocess
import sys
from contextlib import contextmanager

from tests.fixtures.settings import REDIS_URL


def build_environment(database_url, redis_key_prefix, data_directory):
    return {
        **os.environ,
        "DATABASE_URL": database_url,
        "REDIS_URL": REDIS_URL,
        "REDIS_KEY_PREFIX": redis_key_prefix,
        "DATA_DIRECTORY": str(data_directory),
    }


@contextmanager
def run_module(arguments, log_path, **popen_options):
    """Run `python -m` with `arguments`, appending its output to `log_path`."""
    with (
        log_path.open("a") as log_file,
        subprocess.Popen(
            [sys.executable, "-m", *arguments], stdout=log_file, stderr=log_file, **popen_options
        ) as process,
    ):
        try:
            yield
        finally:
            process.terminate()
