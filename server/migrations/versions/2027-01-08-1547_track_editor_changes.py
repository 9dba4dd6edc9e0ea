"""Track editor changes."""

from alembic import op

revision = "3b1d7c52a9e8"
down_revision = "f79c6ff2de04"

FUNCTIONS = """
-- Arguments: the table that the change counts for, then the one or two columns of its row id.
CREATE FUNCTION record_editor_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO editor_changes (table_name, row_id)
    SELECT TG_ARGV[0], concat_ws(':', changed_row ->> TG_ARGV[1], changed_row ->> TG_ARGV[2])
    FROM unnest(ARRAY[to_jsonb(OLD), to_jsonb(NEW)]) AS changed_row
    WHERE changed_row IS NOT NULL
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$;

-- Argument: the column that holds a dictionary id, or an entry id, which starts with one.
CREATE FUNCTION request_pack_build() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO pack_build_requests (dictionary_id)
    SELECT split_part(changed_row ->> TG_ARGV[0], ':', 1)
    FROM unnest(ARRAY[to_jsonb(OLD), to_jsonb(NEW)]) AS changed_row
    WHERE changed_row IS NOT NULL
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$;

CREATE FUNCTION request_pack_builds_for_source() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO pack_build_requests (dictionary_id)
    SELECT dictionary_id FROM packs WHERE OLD.id = ANY (source_ids)
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$;

CREATE FUNCTION clear_search_key() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.search_key = NULL;
    RETURN NEW;
END $$;

CREATE FUNCTION refuse_truncate() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE 'TRUNCATE % would bypass change tracking; use DELETE', TG_TABLE_NAME;
END $$;

-- Arguments: the payloads. PostgreSQL delivers equal notifications once for each transaction.
CREATE FUNCTION notify_content_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('content_changes', payload) FROM unnest(TG_ARGV) AS payload;
    RETURN NULL;
END $$;
"""

# Automated writes turn the setting off; a console session never sets it.
IS_EDITOR = "current_setting('gewu.edit_tracking', true) IS DISTINCT FROM 'off'"
AFTER_WRITE = "AFTER INSERT OR UPDATE OR DELETE"

EDITOR_CHANGE_ARGUMENTS = {
    "fields": "fields, id",
    "sources": "sources, id",
    "dictionaries": "dictionaries, id",
    "entries": "entries, id",
    "senses": "entries, entry_id",
    "examples": "entries, entry_id",
    "word_books": "word_books, id",
    "word_book_items": "word_books, book_id",
    "daily_items": "daily_items, date, kind",
}
NOTIFICATION_PAYLOADS = {
    "fields": "packs",
    "dictionaries": "packs, books, daily",
    "packs": "packs",
    "word_books": "books",
    "word_book_items": "books",
    "daily_items": "daily",
}


def create_row_trigger(
    table: str, function: str, arguments: str = "", *, event: str = AFTER_WRITE, when: str = "true"
) -> None:
    op.execute(
        f"CREATE TRIGGER {function} {event} ON {table} "
        f"FOR EACH ROW WHEN ({when}) EXECUTE FUNCTION {function}({arguments})"
    )


def upgrade() -> None:
    op.execute(FUNCTIONS)
    for table, arguments in EDITOR_CHANGE_ARGUMENTS.items():
        create_row_trigger(table, "record_editor_change", arguments, when=IS_EDITOR)
        op.execute(
            f"CREATE TRIGGER refuse_truncate BEFORE TRUNCATE ON {table} "
            "EXECUTE FUNCTION refuse_truncate()"
        )
    for table, payloads in NOTIFICATION_PAYLOADS.items():
        create_row_trigger(table, "notify_content_change", payloads)

    create_row_trigger("sources", "request_pack_builds_for_source", event="AFTER UPDATE")
    create_row_trigger("dictionaries", "request_pack_build", "id")
    # An import requests one build for a dictionary, not one for each row.
    create_row_trigger("entries", "request_pack_build", "id", when=IS_EDITOR)
    create_row_trigger("senses", "request_pack_build", "entry_id", when=IS_EDITOR)
    create_row_trigger("examples", "request_pack_build", "entry_id", when=IS_EDITOR)
    create_row_trigger(
        "entries", "clear_search_key", event="BEFORE UPDATE OF headword, aliases, inflections"
    )


def downgrade() -> None:
    op.execute(
        "DROP FUNCTION record_editor_change, request_pack_build, request_pack_builds_for_source, "
        "clear_search_key, refuse_truncate, notify_content_change CASCADE"
    )
