"""`python -m evaluation EVALUATION_DIRECTORY [--api-url URL] [--only ROUTE]`"""

from collections.abc import Callable
from pathlib import Path
from typing import Annotated

import httpx2
import typer
from rich.console import Console
from rich.table import Table

from evaluation.client import TimedClient
from evaluation.measurements import Measurement
from evaluation.recognition import evaluate_asr, evaluate_handwriting, evaluate_ocr
from evaluation.suggestions import evaluate_rerank, evaluate_suggest
from evaluation.translation import evaluate_translation

REQUEST_TIMEOUT_SECONDS = 30

# Each takes the client and the evaluation directory.
EVALUATORS_BY_ROUTE: dict[str, Callable[[TimedClient, Path], list[Measurement]]] = {
    "translate": evaluate_translation,
    "suggest": evaluate_suggest,
    "rerank": evaluate_rerank,
    "ocr": evaluate_ocr,
    "handwriting": evaluate_handwriting,
    "asr": evaluate_asr,
}


def evaluate_routes(
    evaluation_directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
    api_url: Annotated[str, typer.Option(help="A running server.")] = "http://localhost:8000",
    only: Annotated[str | None, typer.Option(metavar="ROUTE", help="For example, ocr.")] = None,
) -> None:
    """Print the quality and p95 latency of each inference route."""
    if only and only not in EVALUATORS_BY_ROUTE:
        raise typer.BadParameter(f"--only must be one of {', '.join(EVALUATORS_BY_ROUTE)}")
    table = Table("Route", "Metric", "Samples", "Result", "Target", "")
    with httpx2.Client(base_url=api_url, timeout=REQUEST_TIMEOUT_SECONDS) as http_client:
        client = TimedClient(http_client)
        for route in [only] if only else EVALUATORS_BY_ROUTE:
            for row in EVALUATORS_BY_ROUTE[route](client, evaluation_directory):
                verdict = "missed" if row.misses_target else ""
                table.add_row(
                    f"/{route}", row.metric, str(row.sample_count), row.value, row.target, verdict
                )
    Console().print(table)


if __name__ == "__main__":
    typer.run(evaluate_routes)
