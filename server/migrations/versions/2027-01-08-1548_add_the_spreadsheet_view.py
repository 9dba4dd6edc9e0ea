"""Add the spreadsheet view."""

from alembic import op

revision = "8c40e6f1d273"
down_revision = "3b1d7c52a9e8"

INSERT_EDITOR_SOURCE = """
SET LOCAL gewu.edit_tracking = off;
INSERT INTO sources (id, title_zh, title_en, licence, attribution)
VALUES ('editor', '格物编辑', 'Gewu editors', 'All rights reserved', 'The editors of Gewu')
ON CONFLICT DO NOTHING;
"""

CREATE_VIEW = r"""
CREATE VIEW spreadsheet_rows AS
SELECT entries.dictionary_id, entries.headword, senses.pos, senses.gloss_zh, senses.gloss_en,
       examples.en AS example_en, examples.zh AS example_zh, entries.ipa_uk, entries.ipa_us
FROM entries
JOIN senses ON senses.entry_id = entries.id
LEFT JOIN examples ON (examples.entry_id, examples.sense_position) = (entries.id, senses.position)
ORDER BY entries.id, senses.position, examples.position;

-- Collapses white space, including line breaks within a cell. An empty cell becomes NULL.
CREATE FUNCTION normalize_cell(cell text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
    SELECT nullif(btrim(regexp_replace(cell, '[\s\u00a0\u200b\u3000\ufeff]+', ' ', 'g')), '')
$$;

-- Adds the row's entry, sense and example where they are new, so a file can be loaded again.
CREATE FUNCTION insert_spreadsheet_row() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    cells spreadsheet_rows := ROW(
        normalize_cell(NEW.dictionary_id), normalize_cell(NEW.headword), normalize_cell(NEW.pos),
        normalize_cell(NEW.gloss_zh), normalize_cell(NEW.gloss_en), normalize_cell(NEW.example_en),
        normalize_cell(NEW.example_zh), normalize_cell(NEW.ipa_uk), normalize_cell(NEW.ipa_us)
    );
    row_entry_id entries.id%TYPE;
    row_sense_position integer;
BEGIN
    -- Spreadsheets save cleared rows, and a dictionary id is often filled down too far.
    IF jsonb_strip_nulls(to_jsonb(cells)) - 'dictionary_id' = '{}' THEN
        RETURN NULL;
    END IF;
    cells.pos = coalesce(cells.pos, '');

    INSERT INTO entries (dictionary_id, headword, ipa_uk, ipa_us, frequency)
    SELECT cells.dictionary_id, coalesce(cells.headword, ''), cells.ipa_uk, cells.ipa_us,
           coalesce(max(frequency), 0)
    FROM entries WHERE id = ANY (ARRAY(SELECT id || ':' || cells.headword FROM dictionaries))
    ON CONFLICT (id) DO UPDATE
    SET ipa_uk = coalesce(excluded.ipa_uk, entries.ipa_uk),
        ipa_us = coalesce(excluded.ipa_us, entries.ipa_us)
    RETURNING id INTO row_entry_id;

    SELECT coalesce(
        min(position) FILTER (WHERE pos = cells.pos AND gloss_zh = cells.gloss_zh),
        max(position) + 1,
        1
    )
    INTO row_sense_position FROM senses WHERE entry_id = row_entry_id;

    INSERT INTO senses (entry_id, position, pos, gloss_zh, gloss_en)
    VALUES (
        row_entry_id, row_sense_position, cells.pos, coalesce(cells.gloss_zh, ''), cells.gloss_en
    )
    ON CONFLICT (entry_id, position) DO UPDATE
    SET gloss_en = coalesce(excluded.gloss_en, senses.gloss_en);

    IF num_nonnulls(cells.example_en, cells.example_zh) > 0 THEN
        INSERT INTO examples (entry_id, sense_position, position, en, zh)
        SELECT row_entry_id, row_sense_position,
               coalesce(min(position) FILTER (WHERE en = cells.example_en), max(position) + 1, 1),
               coalesce(cells.example_en, ''), coalesce(cells.example_zh, '')
        FROM examples WHERE entry_id = row_entry_id AND sense_position = row_sense_position
        ON CONFLICT (entry_id, sense_position, position) DO UPDATE SET zh = excluded.zh;
    END IF;
    RETURN NEW;
END $$;

CREATE TRIGGER insert_spreadsheet_row INSTEAD OF INSERT ON spreadsheet_rows
FOR EACH ROW EXECUTE FUNCTION insert_spreadsheet_row();
"""


def upgrade() -> None:
    op.execute(INSERT_EDITOR_SOURCE)
    op.execute(CREATE_VIEW)


def downgrade() -> None:
    op.execute("DROP VIEW spreadsheet_rows")
    op.execute("DROP FUNCTION insert_spreadsheet_row, normalize_cell")
