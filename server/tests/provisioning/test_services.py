import pytest

from gewu.provisioning.errors import ProvisioningError
from gewu.provisioning.services import check_redis, describe_postgresql_problem, prepare_postgresql


def test_unreachable_postgresql_is_reported_with_its_setting(settings_without_database):
    with pytest.raises(ProvisioningError, match=r"(?s)PostgreSQL is not reachable.*DATABASE_URL="):
        prepare_postgresql(settings_without_database)


def test_unreachable_redis_is_reported_with_its_setting(settings_without_redis):
    with pytest.raises(ProvisioningError, match=r"(?s)Redis is not reachable.*REDIS_URL="):
        check_redis(settings_without_redis)


@pytest.mark.parametrize(
    ("error_message", "expected"),
    [
        ('FATAL:  password authentication failed for user "ann"', "refused the password"),
        ("fe_sendauth: no password supplied", "needs one"),
        ('FATAL:  role "ann" does not exist', "no such role"),
        ("permission denied to create database", "may not create"),
    ],
)
def test_a_postgresql_refusal_is_explained(error_message, expected):
    assert expected in describe_postgresql_problem(error_message)
