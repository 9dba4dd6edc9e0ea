"""Readers that turn source files into content records. They use no database."""
