"""Runs the SQL of docs/editing.md through psql, as an editor does."""

import re
import subprocess
from pathlib import Path

import pytest
from fastapi.testclient import TestClient

from gewu.app import create_app
from gewu.database import open_session
from gewu.packs.tasks import publish_changes
from tests.factories import create_dictionary

MANUAL = (Path(__file__).parents[3] / "docs/editing.md").read_text(encoding="utf-8")
MANUAL_BEFORE_WITHDRAWAL = MANUAL.partition("## Withdraw")[0]
MANUAL_DATES = {"from": "2027-04-14", "to": "2027-04-14"}


def extract_code(markdown, language):
    return "".join(re.findall(rf"```{language}\n(.*?)```", markdown, re.DOTALL))


MANUAL_CSV = extract_code(MANUAL, "csv")
LOAD_COMMAND = re.search(r"\\copy spreadsheet_rows .*\n", MANUAL)[0]


@pytest.fixture
def client(committing_settings):
    with open_session(committing_settings) as session:
        create_dictionary(session, "networks", field_id="it")
    with TestClient(create_app(committing_settings)) as client:
        yield client


@pytest.fixture
def run_psql(client, committing_settings, tmp_path):
    """Run a script beside terms.csv, saved as Excel saves it, and then the periodic task."""

    def run_script(script, csv_text=MANUAL_CSV):
        (tmp_path / "terms.csv").write_text(csv_text, encoding="utf-8-sig", newline="\r\n")
        command = ["psql", "-X", "--set=ON_ERROR_STOP=1", str(committing_settings.database_url)]
        result = subprocess.run(
            command, input=script, cwd=tmp_path, capture_output=True, encoding="utf-8"
        )
        publish_changes(committing_settings)
        return result

    return run_script


def build_csv(*rows):
    header = MANUAL_CSV.splitlines()[0]
    return "\n".join([header, *rows, ""])


def test_every_statement_succeeds(run_psql):
    result = run_psql(extract_code(MANUAL, "sql"))

    assert (result.returncode, result.stderr) == (0, "")


def test_the_new_dictionary_is_offered_as_a_pack(run_psql, client):
    run_psql(extract_code(MANUAL_BEFORE_WITHDRAWAL, "sql"))

    [pack] = client.get("/packs").json()
    assert (pack["id"], pack["entryCount"]) == ("quantum-computing", 2)


def test_the_corrected_sense_is_found(run_psql, client):
    run_psql(extract_code(MANUAL_BEFORE_WITHDRAWAL, "sql"))

    [entry] = client.get("/entries?headword=Qubit").json()
    assert entry["senses"][0]["glossZh"] == "量子比特；量子位"


@pytest.mark.parametrize(
    ("markdown", "expected_counts"),
    [(MANUAL_BEFORE_WITHDRAWAL, [1, 1, 2]), (MANUAL, [0, 0, 0])],
    ids=["published", "withdrawn"],
)
def test_content_is_listed_until_it_is_withdrawn(run_psql, client, markdown, expected_counts):
    run_psql(extract_code(markdown, "sql"))

    responses = [client.get(path, params=MANUAL_DATES) for path in ("/packs", "/books", "/daily")]
    assert [len(response.json()) for response in responses] == expected_counts


def test_padded_cells_are_trimmed_and_empty_rows_skipped(run_psql, client):
    padded_row = ' networks ,"edge\n router\u00a0", n. ,\u3000边缘路由器, ,"",,,'

    run_psql(LOAD_COMMAND, build_csv(padded_row, ",,,,,,,,", "networks,,,,,,,,"))

    [entry] = client.get("/entries?headword=edge router").json()
    [sense] = entry["senses"]
    assert entry["id"] == "networks:edge router"
    assert (sense["glossZh"], sense["glossEn"], sense["examples"]) == ("边缘路由器", None, [])


def test_loading_a_file_again_keeps_the_pack_version(run_psql, client):
    csv_text = build_csv("networks,hub,n.,集线器,,A hub repeats frames.,集线器转发帧。,,")

    run_psql(LOAD_COMMAND, csv_text)
    result = run_psql(LOAD_COMMAND, csv_text)

    assert result.returncode == 0
    assert client.get("/packs").json()[0]["packVersion"] == 1


def test_one_invalid_row_refuses_the_whole_file_and_names_its_line(run_psql, client):
    result = run_psql(LOAD_COMMAND, build_csv("networks,hub,,集线器,,,,,", "networks,port,,,,,,,"))

    assert "COPY spreadsheet_rows, line 3" in result.stderr
    assert client.get("/entries?headword=hub").json() == []
