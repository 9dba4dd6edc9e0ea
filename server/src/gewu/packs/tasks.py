from datetime import timedelta

from celery import shared_task

from gewu.catalogue.search_keys import fill_missing_search_keys
from gewu.database import open_session
from gewu.packs.building import build_pack, list_stale_dictionary_ids
from gewu.settings import Settings

RETRY_INTERVAL = timedelta(minutes=5)


def publish_changes(settings: Settings) -> None:
    """Bring the search keys and the packs up to date with the editors' changes."""
    with open_session(settings) as session:
        fill_missing_search_keys(session)
        dictionary_ids = list_stale_dictionary_ids(session, settings, retry_interval=RETRY_INTERVAL)
    for dictionary_id in dictionary_ids:
        build_pack(settings, dictionary_id)


@shared_task(name="gewu.packs.publish_changes")
def run_publish_changes() -> None:
    publish_changes(Settings())
