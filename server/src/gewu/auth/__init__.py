"""Sign-in by e-mail code, tokens and account deletion."""
