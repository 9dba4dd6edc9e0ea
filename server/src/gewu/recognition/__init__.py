"""Recognition of photos, speech and handwriting."""
