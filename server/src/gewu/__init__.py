"""Server of the Gewu technical dictionary."""
