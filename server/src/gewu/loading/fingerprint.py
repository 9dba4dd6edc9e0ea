"""Identifies the inputs of an import, so that an unchanged one is skipped."""

import hashlib
from dataclasses import astuple
from pathlib import Path

from gewu.importers.content import SourcePaths

_PACKAGE_DIRECTORY = Path(__file__).parents[1]
# The code that turns the input files into rows is an input too.
_CODE_PATHS = [_PACKAGE_DIRECTORY / name for name in ("importers", "text", "loading/rows.py")]


def compute_fingerprint(paths: SourcePaths) -> str:
    """Hash the files' contents. Their modification times change with every reinstall."""
    fingerprint = hashlib.sha256()
    for root in filter(None, [*astuple(paths), *_CODE_PATHS]):
        for path in _list_files(root):
            fingerprint.update(path.relative_to(root).as_posix().encode())
            with path.open("rb") as file:
                fingerprint.update(hashlib.file_digest(file, "sha256").digest())
    return fingerprint.hexdigest()


def _list_files(root: Path) -> list[Path]:
    if root.is_file():
        return [root]
    return sorted(path for path in root.rglob("*") if path.is_file() and path.suffix != ".pyc")
