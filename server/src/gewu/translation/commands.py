from zipfile import BadZipFile

import typer

from gewu.settings import Settings
from gewu.translation.settings import TranslationSettings

app = typer.Typer()


@app.command()
def download_translation_model() -> None:
    """Download the neural translation model. Without it, the dictionary engine translates."""
    from gewu.translation.neural.download import download_model, get_model_directory

    settings = TranslationSettings()
    model_directory = get_model_directory(Settings())
    if model_directory.exists():
        typer.echo("The translation model is already installed.")
        return
    if not settings.translation_model_url:
        typer.echo("TRANSLATION_MODEL_URL is empty, so the dictionary engine translates.")
        return
    try:
        download_model(
            settings.translation_model_url, settings.translation_model_sha256, model_directory
        )
    except (OSError, ValueError, BadZipFile) as error:
        # The exit status stays 0, because the server works without the model.
        typer.echo(f"The translation model was not downloaded: {error}", err=True)
        typer.echo("The dictionary engine translates until a download succeeds.", err=True)
    else:
        typer.echo("The translation model is installed.")
