import shutil
from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError

from gewu.importers.commands import download_sources
from gewu.importers.content import ContentError
from gewu.loading.settings import SourceSettings
from gewu.provisioning.errors import ProvisioningError
from gewu.settings import Settings

app = typer.Typer()


@app.command("prepare")
def prepare_server() -> None:
    """Create and migrate the database, import changed content and build changed packs."""
    from gewu.provisioning import preparation

    try:
        settings = Settings()
        preparation.prepare_server(settings, preparation.locate_sources(settings, SourceSettings()))
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SystemExit("\n  ".join(["Correct these variables in .env:", *problems])) from error
    except (ProvisioningError, ContentError) as error:
        raise SystemExit(str(error)) from error


@app.command()
def import_optional_sources(
    from_directory: Annotated[
        Path | None,
        typer.Option(exists=True, file_okay=False, help="Holds naer/ and tatoeba/, to copy."),
    ] = None,
) -> None:
    """Download NAER and Tatoeba, verify their checksums, and import them now and from now on."""
    from gewu.provisioning.preparation import get_optional_source_directory

    directory = get_optional_source_directory(Settings())
    # An interrupted download stays out of imports, and the next one continues it.
    staging_directory = directory.with_suffix(".partial")
    if from_directory:
        _copy_source_files(from_directory, staging_directory)
    download_sources(staging_directory)
    shutil.rmtree(directory, ignore_errors=True)
    staging_directory.rename(directory)
    prepare_server()


def _copy_source_files(input_directory: Path, output_directory: Path) -> None:
    # Not copytree: it copies permissions, and a read-only copy could not be replaced later.
    for path in filter(Path.is_file, input_directory.glob("*/*")):
        output_path = output_directory / path.relative_to(input_directory)
        output_path.parent.mkdir(parents=True, exist_ok=True)
        shutil.copyfile(path, output_path)
