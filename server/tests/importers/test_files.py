import pytest

from gewu.importers.content import ContentError
from gewu.importers.files import read_tsv

COLUMNS = ("headword", "gloss")


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("headword\tgloss\nhull\t船体", id="no final newline"),
        pytest.param("\ufeffheadword\tgloss\r\nhull\t船体\r\n", id="BOM and CRLF"),
        pytest.param("\nheadword\tgloss\n\t\nhull\t船体\n\n", id="blank rows"),
        pytest.param("headword\tgloss\t\n hull \t船体\t\n", id="padding"),
    ],
)
def test_harmless_variations_give_the_same_cells(tmp_path, text):
    path = tmp_path / "terms.tsv"
    path.write_bytes(text.encode())

    assert [row.cells for row in read_tsv(path, COLUMNS)] == [{"headword": "hull", "gloss": "船体"}]


@pytest.mark.parametrize(
    ("data", "message"),
    [
        (b"", "terms.tsv:1: expected the tab-separated header"),
        (b"gloss\theadword\n", "terms.tsv:1: expected the tab-separated header"),
        (b"headword\tgloss\n\nhull\n", "terms.tsv:3: gloss is empty"),
        (b"headword\tgloss\na\tb\tc\n", "terms.tsv:2: expected 2 cells, found 3"),
        (b"headword\tgloss\nhull\0\tb\n", "terms.tsv:2: headword has an invisible character"),
        (b'headword\tgloss\n"hull"\tb\n', "terms.tsv:2: headword is enclosed in quotes"),
        ("headword\tgloss\nhull\t船体".encode("gbk"), "terms.tsv: cannot be read as UTF-8"),
    ],
)
def test_a_malformed_file_is_refused_with_its_location(tmp_path, data, message):
    path = tmp_path / "terms.tsv"
    path.write_bytes(data)

    with pytest.raises(ContentError, match=message):
        read_tsv(path, COLUMNS)
