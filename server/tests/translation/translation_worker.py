"""The real heavy worker, without the recognition engines, which are slow to load."""

from gewu import worker
from gewu.settings import Settings
from gewu.translation.jobs import TRANSLATE

if __name__ == "__main__":
    worker.TASK_MODULES[TRANSLATE.queue] = ["gewu.translation.tasks"]
    worker.run_worker(Settings(), TRANSLATE.queue, concurrency=1)
