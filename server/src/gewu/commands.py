"""Commands that run the server's processes."""

import json
from pathlib import Path
from typing import Annotated

import typer

from gewu.queues import Queue
from gewu.settings import Settings

# A client sends only its token. Uvicorn's default is 16 MiB.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096

app = typer.Typer()


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    processes: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Serve the HTTP API."""
    import uvicorn

    uvicorn.run(
        "gewu.app:create_app",
        factory=True,
        host=host,
        port=port,
        workers=processes,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
    )


@app.command("worker")
def run_workers(
    queue: Annotated[Queue | None, typer.Option(help="Serve only this queue.")] = None,
    concurrency: Annotated[int, typer.Option(min=1, help="Processes for each queue.")] = 1,
) -> None:
    """Run the Celery workers and the periodic tasks."""
    from gewu.worker import supervise_workers

    supervise_workers(Settings(), [queue] if queue else list(Queue), concurrency)


@app.command()
def export_openapi(
    path: Path,
    check: Annotated[bool, typer.Option("--check", help="Fail if PATH is stale.")] = False,
) -> None:
    """Write the OpenAPI document to PATH."""
    from gewu.app import create_api

    document = json.dumps(create_api().openapi(), ensure_ascii=False, indent=2) + "\n"
    if not check:
        path.write_text(document, encoding="utf-8")
    elif path.read_text(encoding="utf-8") != document:
        raise SystemExit(f"{path} is stale. Run `gewu export-openapi {path}`.")
