"""Fields, dictionaries and their entries."""
