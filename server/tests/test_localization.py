import pytest

from gewu.localization import negotiate_language


@pytest.mark.parametrize(
    ("accept_language", "expected"),
    [
        ("zh", "zh"),
        ("zh-Hans-CN", "zh"),
        ("en-GB,zh;q=0.9", "en"),
        ("en;q=0.5, ZH-cn;q=0.8", "zh"),
        ("fr,zh;q=0.7", "zh"),
        ("fr", "en"),
        ("zh;q=high", "en"),
        ("", "en"),
    ],
)
def test_the_most_preferred_supported_language_is_chosen(accept_language, expected):
    assert negotiate_language(accept_language) == expected
