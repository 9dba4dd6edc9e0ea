"""Splits English text into sentences of tokens, each with its tag and meaning."""
