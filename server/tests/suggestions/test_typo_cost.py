import pytest

from gewu.suggestions.typo_cost import compute_typo_cost


@pytest.mark.parametrize(
    ("intended", "likely_typo", "unlikely_typo"),
    [
        pytest.param("buffer", "bufer", "buffr", id="omitted double letter"),
        pytest.param("router", "routter", "routker", id="doubled letter"),
        pytest.param("router", "rotuer", "rokmer", id="transposition"),
        pytest.param("packet", "packed", "packem", id="similar sound"),
        pytest.param("packet", "packer", "packem", id="adjacent key"),
        pytest.param("stack", "stac", "tack", id="first letter kept"),
    ],
)
def test_a_likely_error_costs_less(intended, likely_typo, unlikely_typo):
    assert compute_typo_cost(likely_typo, intended) < compute_typo_cost(unlikely_typo, intended)
