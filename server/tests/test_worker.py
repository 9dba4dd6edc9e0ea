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


def start_idle_process(sigterm_handler):
    context = multiprocessing.get_context("fork")
    ready_event = context.Event()

    def wait_for_signal():
        signal.signal(signal.SIGTERM, sigterm_handler)
        ready_event.set()
        signal.pause()

    process = context.Process(target=wait_for_signal)
    process.start()
    assert ready_event.wait(timeout=30)
    return process


def test_a_worker_receives_sigterm_first():
    process = start_idle_process(signal.SIG_DFL)

    worker.stop_processes([process], timeout_seconds=30)

    assert process.exitcode == -signal.SIGTERM


def test_a_worker_that_ignores_sigterm_is_killed_after_the_timeout():
    process = start_idle_process(signal.SIG_IGN)

    worker.stop_processes([process], timeout_seconds=0)

    assert process.exitcode == -signal.SIGKILL
