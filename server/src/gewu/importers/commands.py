"""Commands that work on content files and need no database."""

from pathlib import Path
from typing import Annotated, NoReturn

import typer

from gewu.importers.content import ContentError, SourcePaths

app = typer.Typer()

InputFile = Annotated[Path, typer.Option(exists=True, dir_okay=False)]
InputDirectory = Annotated[Path, typer.Option(exists=True, file_okay=False)]


@app.command("validate-content")
def report_problems(content_directory: InputDirectory, wordnet_directory: InputDirectory) -> None:
    """Check the glossary, scientists, daily items, definitions and rules."""
    from gewu.importers.sources.wordnet import read_wordnet
    from gewu.importers.validation import validate_content

    if problems := validate_content(content_directory, read_wordnet(wordnet_directory)):
        _exit_with_error("\n".join(problems))
    typer.echo(f"{content_directory} is valid.")


@app.command("download-sources")
def download_sources(
    content_directory: InputDirectory,
    output_directory: Annotated[Path, typer.Option(file_okay=False)],
) -> None:
    """Download NAER's term lists and Tatoeba's sentences, and verify their checksums."""
    from gewu.importers.downloads import download_files

    try:
        paths = download_files(content_directory, output_directory)
    # Network errors are OSErrors, and pooch raises ValueError for a wrong checksum.
    except (OSError, ValueError) as error:
        _exit_with_error(f"Download failed: {error}")
    typer.echo(f"{len(paths)} verified files are in {output_directory}.")


@app.command("compare-glossary")
def report_agreement(
    content_directory: InputDirectory,
    ecdict_file: InputFile,
    cedict_file: InputFile,
    wordnet_directory: InputDirectory,
    cmudict_file: InputFile,
    output_file: Annotated[Path, typer.Option(dir_okay=False, help="TSV of the disagreements.")],
    naer_directory: Annotated[Path | None, typer.Option(exists=True, file_okay=False)] = None,
) -> None:
    """Print how often the glossary shares a term with the human-made sources."""
    from gewu.importers import comparison

    paths = SourcePaths(
        ecdict_file, cedict_file, wordnet_directory, cmudict_file, content_directory, naer_directory
    )
    try:
        comparisons = list(comparison.compare_glossary(paths))
    except ContentError as error:
        _exit_with_error(str(error))
    for label, (agreed_count, row_count) in comparison.count_agreements(comparisons).items():
        typer.echo(
            f"{label}: {agreed_count} of {row_count} rows agree ({agreed_count / row_count:.1%})"
        )
    comparison.write_disagreements(comparisons, output_file)


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(code=1)
