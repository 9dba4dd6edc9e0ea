"""Commands that work on content files and need no database."""

from pathlib import Path
from typing import Annotated

import typer

from gewu.importers.content import ContentError, SourcePaths
from gewu.importers.settings import SourceSettings

# Each command imports its readers itself, so that the other commands of the CLI start quickly.
app = typer.Typer(help="Check the content files and download optional sources.")


@app.command("validate")
def report_problems() -> None:
    """Check the glossary, scientists, daily items, definitions and rules."""
    from gewu.importers.sources.wordnet import read_wordnet
    from gewu.importers.validation import validate_content

    settings = SourceSettings()
    wordnet = read_wordnet(settings.wordnet_directory)
    if problems := validate_content(settings.content_directory, wordnet):
        raise SystemExit("\n".join(problems))
    typer.echo("The content is valid.")


@app.command("download")
def download_sources(output_directory: Annotated[Path, typer.Argument(file_okay=False)]) -> None:
    """Download NAER's term lists and Tatoeba's sentences, and verify their checksums."""
    from gewu.importers.downloads import download_files

    settings = SourceSettings()
    try:
        paths = download_files(settings.content_directory, output_directory)
    # Network errors are OSErrors, and pooch raises ValueError for a wrong checksum.
    except (OSError, ValueError) as error:
        raise SystemExit(f"Download failed: {error}") from error
    typer.echo(f"{len(paths)} verified files are in {output_directory}.")


@app.command("compare")
def report_agreement(
    output_file: Annotated[Path, typer.Argument(dir_okay=False, help="TSV of the disagreements.")],
    naer_directory: Annotated[Path | None, typer.Option(exists=True, file_okay=False)] = None,
) -> None:
    """Print how often the glossary shares a term with the human-made sources."""
    from gewu.importers import comparison

    paths = SourcePaths(**SourceSettings().model_dump(), naer_directory=naer_directory)
    try:
        comparisons = list(comparison.compare_glossary(paths))
    except ContentError as error:
        raise SystemExit(str(error)) from error
    for label, (agreed_count, row_count) in comparison.count_agreements(comparisons).items():
        rate = agreed_count / row_count
        typer.echo(f"{label}: {agreed_count} of {row_count} rows agree ({rate:.1%})")
    comparison.write_disagreements(comparisons, output_file)
