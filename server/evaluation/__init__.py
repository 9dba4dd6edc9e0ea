"""Measures the quality and latency of a running server's inference routes through HTTP."""
