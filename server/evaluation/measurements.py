"""The rows of the result table."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np


@dataclass(frozen=True)
class Measurement:
    metric: str
    sample_count: int
    value: str
    target: str = ""
    misses_target: bool = False


def measure_rate(
    metric: str, outcomes: Sequence[bool], min_rate: float | None = None
) -> Measurement:
    """Return the share of true `outcomes`. `min_rate` is the target, from 0 to 1."""
    rate = sum(outcomes) / len(outcomes)
    if min_rate is None:
        return Measurement(metric, len(outcomes), f"{rate:.1%}")
    return Measurement(metric, len(outcomes), f"{rate:.1%}", f"≥ {min_rate:.1%}", rate < min_rate)


def measure_p95_latency(metric: str, seconds: Sequence[float], max_seconds: float) -> Measurement:
    p95_seconds = float(np.percentile(seconds, 95))
    return Measurement(
        metric,
        len(seconds),
        f"{p95_seconds * 1000:,.0f} ms",
        f"≤ {max_seconds * 1000:,.0f} ms",
        p95_seconds > max_seconds,
    )
