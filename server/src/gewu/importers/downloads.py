"""The optional sources, pinned by URL and SHA-256 in downloads.tsv."""

from pathlib import Path

import pooch  # type: ignore[import-untyped]  # pooch ships no type information.

from gewu.importers.files import TsvRow, read_tsv


def download_files(content_directory: Path, output_directory: Path) -> list[Path]:
    """Download each pinned file that `output_directory` lacks or holds with another checksum."""
    rows = _read_downloads(content_directory)
    downloader = pooch.create(
        path=output_directory,
        base_url="",
        registry={row["path"]: f"sha256:{row['sha256']}" for row in rows},
        urls={row["path"]: row["url"] for row in rows},
    )
    return [Path(downloader.fetch(row["path"])) for row in rows]


def read_naer_labels(content_directory: Path) -> dict[str, str]:
    """Return the subject label of each NAER list, by file name."""
    rows = _read_downloads(content_directory)
    return {Path(row["path"]).name: row["label"] for row in rows if row["label"]}


def _read_downloads(content_directory: Path) -> list[TsvRow]:
    columns = ("path", "label", "url", "sha256")
    return read_tsv(content_directory / "downloads.tsv", columns, optional={"label"})
