"""The Celery workers: one for each queue."""

import gc
import importlib
import multiprocessing
import multiprocessing.connection
import signal
import time
from datetime import timedelta

from gewu.allocator import set_mmap_threshold
from gewu.broker import create_celery
from gewu.inference.runner import register_inference_task
from gewu.queues import Queue
from gewu.settings import Settings

# A worker imports only its own queue's modules, and so only the libraries that it needs.
TASK_MODULES: dict[Queue, list[str]] = {
    Queue.INTERACTIVE: [
        "gewu.recognition.handwriting.tasks",
        "gewu.speech.tasks",
        "gewu.suggestions.tasks",
    ],
    Queue.HEAVY: [
        "gewu.recognition.asr.tasks",
        "gewu.translation.tasks",
    ],
    Queue.OCR: ["gewu.recognition.ocr.tasks"],
    Queue.MAINTENANCE: ["gewu.daily.tasks", "gewu.packs.tasks"],
}

# Intervals by task name. The tasks are idempotent, since each maintenance worker runs a beat.
PERIODIC_TASKS: dict[str, timedelta] = {
    "gewu.packs.publish_changes": timedelta(seconds=5),
    "gewu.daily.fill_daily_items": timedelta(minutes=10),
}

# A maintenance process is replaced after a large pack build, which returns its memory.
MAX_MAINTENANCE_MEMORY_KIB = 200 * 1024

# Long enough for an inference job to finish. A worker can hang after several signals in a row.
SHUTDOWN_TIMEOUT_SECONDS = 15


def import_task_modules(queue: Queue) -> None:
    for module_name in TASK_MODULES[queue]:
        importlib.import_module(module_name)


def run_worker(settings: Settings, queue: Queue, concurrency: int) -> None:
    """Serve `queue` with `concurrency` processes until SIGINT or SIGTERM."""
    import_task_modules(queue)
    celery = create_celery(settings)
    options = [f"--queues={queue}", f"--hostname={queue}@%h", f"--concurrency={concurrency}"]
    if queue is Queue.MAINTENANCE:
        celery.conf.worker_max_memory_per_child = MAX_MAINTENANCE_MEMORY_KIB
    else:
        register_inference_task(celery, settings, queue)
    set_mmap_threshold()
    _prepare_fork()
    celery.worker_main(["--quiet", "worker", "--without-gossip", "--without-mingle", *options])


def supervise_workers(settings: Settings, queues: list[Queue], concurrency: int) -> None:
    """Run a worker for each of `queues` until SIGINT or SIGTERM, or until one of them exits."""
    processes = [
        multiprocessing.Process(target=run_worker, args=(settings, queue, concurrency))
        for queue in queues
    ]
    if Queue.MAINTENANCE in queues:
        # Celery does not monitor the process that `worker --beat` starts.
        processes.append(multiprocessing.Process(target=_run_beat, args=(settings,)))
    _prepare_fork()
    for process in processes:
        process.start()
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        multiprocessing.connection.wait([process.sentinel for process in processes])
    except KeyboardInterrupt:
        return
    finally:
        # A repeated signal must not interrupt the shutdown and leave workers behind.
        signal.signal(signal.SIGINT, signal.SIG_IGN)
        signal.signal(signal.SIGTERM, signal.SIG_IGN)
        stop_processes(processes, SHUTDOWN_TIMEOUT_SECONDS)
    raise SystemExit("One worker exited, so the others were stopped.")


def stop_processes(processes: list[multiprocessing.Process], timeout_seconds: float) -> None:
    """Send SIGTERM to `processes`, and SIGKILL to those still running after `timeout_seconds`."""
    deadline = time.monotonic() + timeout_seconds
    for process in processes:
        process.terminate()
    for process in processes:
        process.join(max(0, deadline - time.monotonic()))
        process.kill()
        process.join()


def _prepare_fork() -> None:
    # A child's garbage collector would write to every object, and so copy the shared pages.
    gc.freeze()


def _run_beat(settings: Settings) -> None:
    celery = create_celery(settings)
    celery.conf.update(
        # The default scheduler writes a state file to the working directory.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            task_name: {
                "task": task_name,
                "schedule": interval,
                "options": {"expires": interval.total_seconds()},
            }
            for task_name, interval in PERIODIC_TASKS.items()
        },
    )
    celery.start(["--quiet", "beat"])
