"""English to Chinese translation with annotated tokens."""
