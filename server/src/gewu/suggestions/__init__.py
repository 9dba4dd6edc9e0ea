"""Spelling suggestions and reverse lookup ranking."""
