"""Protects an editor's changes from automated writes. docs/editing.md is the editor's manual."""
