import typer

from gewu.settings import Settings

app = typer.Typer()


@app.command("counts")
def print_counts() -> None:
    """Print the published entries and senses by field, dictionary and source."""
    import rich

    from gewu.catalogue.counts import build_count_tables
    from gewu.database import open_session

    with open_session(Settings()) as session:
        rich.print(*build_count_tables(session))
