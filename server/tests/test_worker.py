import multiprocessing
import signal

import pytest

from gewu import worker
from gewu.queues import Queue


def test_the_workers_stop_when_the_beat_process_exits(settings, monkeypatch):
    # Only a forked process can run a lambda.
    monkeypatch.setattr(multiprocessing, "Process", multiprocessing.get_context("fork").Process)
    monkeypatch.setattr(worker, "run_worker", lambda *_: signal.pause())
    monkeypatch.setattr(worker, "_run_beat", lambda _: None)
    monkeypatch.setattr(signal, "signal", lambda *_: None)

    with pytest.raises(SystemExit, match="One worker exited"):
        worker.supervise_workers(settings, [Queue.MAINTENANCE], concurrency=1)
