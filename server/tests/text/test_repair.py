import pytest

from gewu.text.repair import join_lines, join_split_words


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("packet\r\nloss", "packet loss"),
        ("one\n \n\n two", "one\n\ntwo"),
        ("eﬃcient ﬂow", "efficient flow"),
        ("net\xad\nwork", "network"),
        ("10⁶ cycles", "10⁶ cycles"),
    ],
)
def test_line_layout_is_removed(text, expected):
    assert join_lines(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Net- work", "Network"),
        ("high- speed", "high-speed"),
        ("short- and long-term", "short- and long-term"),
        ("net-work", "net-work"),
        ("net - work", "net - work"),
    ],
)
def test_a_line_end_hyphen_is_removed_only_within_a_known_word(text, expected):
    assert join_split_words(text, {"network"}) == expected
