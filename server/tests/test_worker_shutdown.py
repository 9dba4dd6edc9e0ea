import multiprocessing
import signal

from gewu.worker import stop_processes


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


def test_a_worker_is_first_asked_to_stop():
    process = start_idle_process(signal.SIG_DFL)

    stop_processes([process], timeout_seconds=30)

    assert process.exitcode == -signal.SIGTERM


def test_a_worker_that_ignores_sigterm_is_killed_after_the_timeout():
    process = start_idle_process(signal.SIG_IGN)

    stop_processes([process], timeout_seconds=0)

    assert process.exitcode == -signal.SIGKILL
