"""UK and US audio clips."""
