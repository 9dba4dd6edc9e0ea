"""Loads imported content into PostgreSQL, leaving alone whatever an editor has changed."""
