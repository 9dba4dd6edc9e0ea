"""Runs models in Celery workers on behalf of async routes.

Celery keeps a task's arguments in Redis until a worker takes it, and logs arguments and results.
Users' text must be neither kept nor logged, so a task carries only a call id. The request and
the reply travel under Redis keys that expire within seconds and are deleted when read.
"""
