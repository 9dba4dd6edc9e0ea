"""The Celery configuration that the API, which sends tasks, and the workers share."""

from celery import Celery

from gewu.queues import Queue
from gewu.settings import Settings

REDIS_TIMEOUT_SECONDS = 1


def create_celery(settings: Settings) -> Celery:
    celery = Celery("gewu", broker=str(settings.redis_url))
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            # A sender fails at once, while a worker reconnects indefinitely.
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_default_queue=Queue.MAINTENANCE.value,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        # A busy worker must not reserve tasks that an idle one could run.
        worker_prefetch_multiplier=1,
    )
    return celery
