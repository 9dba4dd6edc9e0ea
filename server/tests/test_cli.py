from typer.testing import CliRunner

from gewu.cli import app


def test_prepare_names_an_invalid_variable_without_its_value():
    result = CliRunner().invoke(app, ["prepare"], env={"DATABASE_URL": "ann:secret"})

    assert result.exit_code == 1
    assert "DATABASE_URL" in result.output
    assert "secret" not in result.output


def test_the_check_accepts_a_fresh_openapi_document(tmp_path):
    arguments = ["export-openapi", str(tmp_path / "openapi.json")]
    CliRunner().invoke(app, arguments)

    assert CliRunner().invoke(app, [*arguments, "--check"]).exit_code == 0


def test_the_check_refuses_a_stale_openapi_document(tmp_path):
    path = tmp_path / "openapi.json"
    path.write_text("{}")

    result = CliRunner().invoke(app, ["export-openapi", str(path), "--check"])

    assert result.exit_code == 1
    assert "is stale" in result.output
