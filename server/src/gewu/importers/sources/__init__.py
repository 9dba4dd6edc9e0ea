"""One reader for each open source."""
