"""Keeps an in-memory index current without making a request wait for its rebuild."""

import threading
from collections.abc import Callable
from typing import Generic, TypeVar

from sqlalchemy.orm import Session

from gewu.allocator import trim_heap
from gewu.database import open_session
from gewu.packs.service import get_catalogue_revision
from gewu.settings import Settings

IndexT = TypeVar("IndexT")


class RefreshingIndex(Generic[IndexT]):
    def __init__(
        self, session: Session, settings: Settings, load_index: Callable[[Session], IndexT]
    ) -> None:
        self._settings = settings
        self._load_index = load_index
        self.rebuild_thread: threading.Thread | None = None
        self._rebuild_index(session)

    def get_index(self, session: Session) -> IndexT:
        """Return the latest complete index. A changed catalogue starts a rebuild in a thread."""
        index = self._index
        is_rebuilding = self.rebuild_thread is not None and self.rebuild_thread.is_alive()
        if not is_rebuilding and get_catalogue_revision(session) != self._revision:
            self.rebuild_thread = threading.Thread(target=self._rebuild_in_new_session, daemon=True)
            self.rebuild_thread.start()
        return index

    def _rebuild_in_new_session(self) -> None:
        with open_session(self._settings) as session:
            self._rebuild_index(session)

    def _rebuild_index(self, session: Session) -> None:
        # Read first, so that a change during the rebuild causes another one.
        revision = get_catalogue_revision(session)
        self._index: IndexT = self._load_index(session)
        self._revision: str = revision
        trim_heap()
