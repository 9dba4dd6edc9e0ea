"""Per-IP rate limits, counted in Redis so that all API processes share them."""

import math
import time

import limits
from fastapi import Request
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from gewu.errors import RateLimitedError
from gewu.settings import Settings

STORAGE_TIMEOUT_SECONDS = 0.5


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        redis_storage = RedisStorage(
            str(settings.redis_url),
            key_prefix=f"{settings.redis_key_prefix}rate-limit",
            socket_connect_timeout=STORAGE_TIMEOUT_SECONDS,
            socket_timeout=STORAGE_TIMEOUT_SECONDS,
        )
        self._shared_counters = FixedWindowRateLimiter(redis_storage)
        self._local_counters = FixedWindowRateLimiter(MemoryStorage())

    def count_request(self, limit: limits.RateLimitItem, key: str) -> None:
        """Raise RateLimitedError past `limit`. With Redis down, each process counts on its own."""
        try:
            _increment_counter(self._shared_counters, limit, key)
        except RedisError:
            _increment_counter(self._local_counters, limit, key)


def _increment_counter(
    counters: FixedWindowRateLimiter, limit: limits.RateLimitItem, key: str
) -> None:
    if not counters.hit(limit, key):
        remaining_seconds = counters.get_window_stats(limit, key).reset_time - time.time()
        raise RateLimitedError(retry_after_seconds=max(1, math.ceil(remaining_seconds)))


class RateLimit:
    """A route dependency: `dependencies=[Depends(RateLimit("translate", "600/minute"))]`."""

    def __init__(self, name: str, limit: str) -> None:
        self._name = name
        self._limit = limits.parse(limit)

    def __call__(self, request: Request) -> None:
        rate_limiter: RateLimiter = request.app.state.rate_limiter
        address = request.client.host if request.client else "unknown"
        rate_limiter.count_request(self._limit, f"{self._name}/{address}")
