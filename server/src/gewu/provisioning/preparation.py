"""The steps of `gewu prepare`. Each does only what is missing or out of date."""

import gc
from concurrent.futures import ProcessPoolExecutor, as_completed
from datetime import UTC, datetime, timedelta

import typer
from sqlalchemy import select

from gewu.catalogue.search_keys import fill_missing_search_keys
from gewu.daily.scheduling import fill_daily_items
from gewu.database import open_session
from gewu.importers.content import SourcePaths
from gewu.loading import history
from gewu.loading.fingerprint import compute_fingerprint
from gewu.loading.service import load_content
from gewu.packs.building import build_pack, list_stale_dictionary_ids
from gewu.packs.models import PackBuildFailure
from gewu.provisioning.database import migrate_database
from gewu.provisioning.errors import ProvisioningError
from gewu.provisioning.services import check_redis, prepare_postgresql
from gewu.provisioning.sources import get_optional_source_directory
from gewu.settings import Settings

# Limited by memory: the build of a large pack takes several hundred megabytes.
PACK_BUILD_PROCESS_COUNT = 2


def prepare_server(settings: Settings, paths: SourcePaths) -> None:
    prepare_postgresql(settings)
    check_redis(settings)
    migrate_database(settings)
    _import_changed_content(settings, paths)
    with open_session(settings) as session:
        fill_missing_search_keys(session)
        fill_daily_items(session, datetime.now(UTC).date())
    _build_stale_packs(settings)
    typer.echo("The database and the packs are ready.")


def _import_changed_content(settings: Settings, paths: SourcePaths) -> None:
    fingerprint = compute_fingerprint(paths)
    with open_session(settings) as session:
        if history.is_imported(session, fingerprint):
            return
        if missing_ids := history.list_missing_source_ids(session, paths):
            raise ProvisioningError(
                f"The database holds {' and '.join(missing_ids)}, which "
                f"{get_optional_source_directory(settings)} lacks. To keep that content, run "
                "`gewu import-optional-sources`; to drop it, `DELETE FROM content_imports`."
            )
    with _create_executor(process_count=1) as executor:
        executor.submit(_import_content, settings, paths, fingerprint).result()


def _import_content(settings: Settings, paths: SourcePaths, fingerprint: str) -> None:
    # Imported here, because a run with unchanged content does not need the readers.
    from gewu.importers.pipeline import read_content

    typer.echo("Reading the dictionary sources, which takes about a minute…")
    content = read_content(paths)
    typer.echo(f"Loading {len(content.entries):,} entries into PostgreSQL…")
    with open_session(settings) as session:
        load_content(session, content)
        history.record_import(session, paths, fingerprint)


def _build_stale_packs(settings: Settings) -> None:
    with open_session(settings) as session:
        dictionary_ids = list_stale_dictionary_ids(session, settings, retry_interval=timedelta(0))
    with _create_executor(PACK_BUILD_PROCESS_COUNT) as executor:
        # The largest go first, so that the processes finish together.
        builds = {
            executor.submit(build_pack, settings, dictionary_id): dictionary_id
            for dictionary_id in reversed(dictionary_ids)
        }
        for finished_count, build in enumerate(as_completed(builds), start=1):
            build.result()
            typer.echo(f"Building packs: {finished_count}/{len(builds)} {builds[build]}")
    with open_session(settings) as session:
        for failure in session.scalars(select(PackBuildFailure)):
            typer.echo(f"Pack {failure.dictionary_id} is not built: {failure.message}", err=True)


def _create_executor(process_count: int) -> ProcessPoolExecutor:
    # A child process returns its memory when it exits. The millions of records that it creates
    # hold no cycles, so the cycle collector would only cost time.
    return ProcessPoolExecutor(process_count, initializer=gc.disable)
