from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError

from gewu.importers.content import ContentError
from gewu.importers.settings import SourceSettings
from gewu.provisioning.errors import ProvisioningError
from gewu.provisioning.sources import install_optional_sources, locate_sources
from gewu.settings import Settings

app = typer.Typer()


@app.command("prepare")
def prepare_server() -> None:
    """Create and migrate the database, import changed content and build changed packs."""
    from gewu.provisioning import preparation

    settings, source_settings = _read_settings()
    try:
        preparation.prepare_server(settings, locate_sources(settings, source_settings))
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
    settings, _ = _read_settings()
    install_optional_sources(settings, from_directory)
    prepare_server()


def _read_settings() -> tuple[Settings, SourceSettings]:
    try:
        return Settings(), SourceSettings()
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        raise SystemExit("\n  ".join(["Correct these variables in .env:", *problems])) from error
