class ProvisioningError(Exception):
    """A problem that the operator must correct. Commands print it without a traceback."""
