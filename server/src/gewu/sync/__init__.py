"""Merging study data between a user's devices."""
