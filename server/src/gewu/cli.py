"""The `gewu` command.

Each command imports what it needs in its body, so that the others start quickly.
"""

import typer

from gewu.catalogue.commands import app as catalogue_commands
from gewu.commands import app as server_commands
from gewu.importers.commands import app as content_commands
from gewu.provisioning.commands import app as provisioning_commands
from gewu.translation.commands import app as translation_commands

# Typer's own tracebacks are long and can print local variables, such as DATABASE_URL.
app = typer.Typer(
    help="The Gewu dictionary server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(server_commands)
app.add_typer(provisioning_commands)
app.add_typer(catalogue_commands)
app.add_typer(content_commands, name="content")
app.add_typer(translation_commands)
