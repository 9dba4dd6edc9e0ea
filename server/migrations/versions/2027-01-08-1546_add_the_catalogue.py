"""Add the catalogue."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "f79c6ff2de04"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "content_imports",
        sa.Column("fingerprint", sa.Text(), nullable=False),
        sa.Column("optional_source_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "imported_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("fingerprint", name=op.f("content_imports_pkey")),
    )
    op.create_table(
        "daily_pool_items",
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("entry_id", sa.Text(collation="C"), nullable=True),
        sa.Column("field_id", sa.Text(), nullable=True),
        sa.Column("source_en", sa.Text(), nullable=True),
        sa.Column("target_zh", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("kind", "position", name=op.f("daily_pool_items_pkey")),
    )
    op.create_table(
        "editor_changes",
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("row_id", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("table_name", "row_id", name=op.f("editor_changes_pkey")),
    )
    op.create_table(
        "fields",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name_zh", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("sort_index", sa.Integer(), server_default="1000", nullable=False),
        sa.CheckConstraint(
            "id ~ '^[a-z0-9-]{1,64}$'", name=op.f("fields_id_is_lowercase_with_hyphens")
        ),
        sa.CheckConstraint("name_en ~ '\\S'", name=op.f("fields_name_en_not_blank")),
        sa.CheckConstraint("name_zh ~ '\\S'", name=op.f("fields_name_zh_not_blank")),
        sa.PrimaryKeyConstraint("id", name=op.f("fields_pkey")),
    )
    op.create_table(
        "pack_build_failures",
        sa.Column("dictionary_id", sa.Text(collation="C"), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column(
            "failed_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.PrimaryKeyConstraint("dictionary_id", name=op.f("pack_build_failures_pkey")),
    )
    op.create_table(
        "pack_build_requests",
        sa.Column("dictionary_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "transaction_id",
            sa.BigInteger(),
            server_default=sa.text("txid_current()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint(
            "dictionary_id", "transaction_id", name=op.f("pack_build_requests_pkey")
        ),
    )
    op.create_table(
        "packs",
        sa.Column("dictionary_id", sa.Text(collation="C"), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("format_version", sa.Integer(), nullable=False),
        sa.Column("entry_count", sa.Integer(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("checksum", sa.Text(), nullable=False),
        sa.Column("content_checksum", sa.Text(), nullable=False),
        sa.Column("source_ids", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "built_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.PrimaryKeyConstraint("dictionary_id", "version", name=op.f("packs_pkey")),
    )
    op.create_table(
        "sources",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("title_zh", sa.Text(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("licence", sa.Text(), nullable=False),
        sa.Column("attribution", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("is_model_written", sa.Boolean(), server_default="false", nullable=False),
        sa.CheckConstraint("attribution ~ '\\S'", name=op.f("sources_attribution_not_blank")),
        sa.CheckConstraint(
            "id ~ '^[a-z0-9-]{1,64}$'", name=op.f("sources_id_is_lowercase_with_hyphens")
        ),
        sa.CheckConstraint("licence ~ '\\S'", name=op.f("sources_licence_not_blank")),
        sa.CheckConstraint("title_en ~ '\\S'", name=op.f("sources_title_en_not_blank")),
        sa.CheckConstraint("title_zh ~ '\\S'", name=op.f("sources_title_zh_not_blank")),
        sa.PrimaryKeyConstraint("id", name=op.f("sources_pkey")),
    )
    op.create_table(
        "dictionaries",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("field_id", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Text(), nullable=True),
        sa.Column("title_zh", sa.Text(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("description_zh", sa.Text(), nullable=False),
        sa.Column("description_en", sa.Text(), nullable=False),
        sa.Column("sort_index", sa.Integer(), server_default="1000", nullable=False),
        sa.Column("is_published", sa.Boolean(), server_default="false", nullable=False),
        sa.CheckConstraint(
            "description_en ~ '\\S'", name=op.f("dictionaries_description_en_not_blank")
        ),
        sa.CheckConstraint(
            "description_zh ~ '\\S'", name=op.f("dictionaries_description_zh_not_blank")
        ),
        sa.CheckConstraint(
            "id ~ '^[a-z0-9-]{1,64}$'", name=op.f("dictionaries_id_is_lowercase_with_hyphens")
        ),
        sa.CheckConstraint("title_en ~ '\\S'", name=op.f("dictionaries_title_en_not_blank")),
        sa.CheckConstraint("title_zh ~ '\\S'", name=op.f("dictionaries_title_zh_not_blank")),
        sa.ForeignKeyConstraint(
            ["field_id"], ["fields.id"], name=op.f("dictionaries_field_id_fkey")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("dictionaries_pkey")),
    )
    op.create_table(
        "word_books",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("field_id", sa.Text(), nullable=True),
        sa.Column("subject_id", sa.Text(), nullable=True),
        sa.Column("title_zh", sa.Text(), nullable=False),
        sa.Column("title_en", sa.Text(), nullable=False),
        sa.Column("sort_index", sa.Integer(), server_default="1000", nullable=False),
        sa.Column("is_published", sa.Boolean(), server_default="false", nullable=False),
        sa.CheckConstraint(
            "id ~ '^[a-z0-9-]{1,64}$'", name=op.f("word_books_id_is_lowercase_with_hyphens")
        ),
        sa.CheckConstraint("id <> 'my-words'", name=op.f("word_books_id_is_not_reserved")),
        sa.CheckConstraint("title_en ~ '\\S'", name=op.f("word_books_title_en_not_blank")),
        sa.CheckConstraint("title_zh ~ '\\S'", name=op.f("word_books_title_zh_not_blank")),
        sa.ForeignKeyConstraint(["field_id"], ["fields.id"], name=op.f("word_books_field_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("word_books_pkey")),
    )
    op.create_table(
        "entries",
        sa.Column(
            "id",
            sa.Text(collation="C"),
            sa.Computed("dictionary_id || ':' || headword", persisted=True),
            nullable=False,
        ),
        sa.Column("dictionary_id", sa.Text(collation="C"), nullable=False),
        sa.Column("headword", sa.Text(), nullable=False),
        sa.Column("ipa_uk", sa.Text(), nullable=True),
        sa.Column("ipa_us", sa.Text(), nullable=True),
        sa.Column("frequency", sa.Integer(), server_default="0", nullable=False),
        sa.Column("is_suspected_misspelling", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("lemma", sa.Text(), nullable=True),
        sa.Column(
            "inflections",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="[]",
            nullable=False,
        ),
        sa.Column("aliases", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("exam_tags", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("search_key", sa.Text(collation="C"), nullable=True),
        sa.Column("variant_keys", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("import_checksum", sa.LargeBinary(), nullable=True),
        sa.CheckConstraint("('' <> ALL (aliases)) IS TRUE", name=op.f("entries_aliases_not_blank")),
        sa.CheckConstraint(
            "exam_tags <@ ARRAY['cet4', 'cet6', 'kaoyan', 'ielts', 'toefl', 'gre']",
            name=op.f("entries_exam_tags_are_known"),
        ),
        sa.CheckConstraint(
            "headword !~ '^\\s|\\s$|[\\t\\n\\r]'", name=op.f("entries_headword_is_one_trimmed_line")
        ),
        sa.CheckConstraint(
            "char_length(headword) BETWEEN 1 AND 200",
            name=op.f("entries_headword_has_1_to_200_characters"),
        ),
        sa.CheckConstraint(
            "frequency BETWEEN 0 AND 100", name=op.f("entries_frequency_is_0_to_100")
        ),
        sa.CheckConstraint(
            """inflections = jsonb_path_query_array(inflections, 'strict $[*] ? (
                @.form.type() == "string" && (
                    @.kind == "plural" || @.kind == "thirdPerson" || @.kind == "past"
                    || @.kind == "pastParticiple" || @.kind == "presentParticiple"
                    || @.kind == "comparative" || @.kind == "superlative"
                )
            )', silent => true)""",
            name=op.f("entries_inflections_have_kind_and_form"),
        ),
        sa.ForeignKeyConstraint(
            ["dictionary_id"],
            ["dictionaries.id"],
            name=op.f("entries_dictionary_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("entries_pkey")),
    )
    op.create_index(op.f("entries_dictionary_id_idx"), "entries", ["dictionary_id"], unique=False)
    op.create_index(op.f("entries_search_key_idx"), "entries", ["search_key"], unique=False)
    op.create_index(
        op.f("entries_variant_keys_idx"),
        "entries",
        ["variant_keys"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "daily_items",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("entry_id", sa.Text(collation="C"), nullable=True),
        sa.Column("field_id", sa.Text(), nullable=True),
        sa.Column("source_en", sa.Text(), nullable=True),
        sa.Column("target_zh", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("is_published", sa.Boolean(), server_default="true", nullable=False),
        sa.CheckConstraint(
            "kind <> 'translation' OR "
            "entry_id IS NULL AND num_nulls(field_id, source_en, target_zh) = 0",
            name=op.f("daily_items_translation_has_field_and_sentences"),
        ),
        sa.CheckConstraint(
            "kind <> 'word' OR "
            "entry_id IS NOT NULL AND num_nonnulls(field_id, source_en, target_zh) = 0",
            name=op.f("daily_items_word_has_only_an_entry"),
        ),
        sa.CheckConstraint(
            "kind IN ('word', 'translation')", name=op.f("daily_items_kind_is_word_or_translation")
        ),
        sa.CheckConstraint("note ~ '\\S'", name=op.f("daily_items_note_not_blank")),
        sa.CheckConstraint("source_en ~ '\\S'", name=op.f("daily_items_source_en_not_blank")),
        sa.CheckConstraint("target_zh ~ '\\S'", name=op.f("daily_items_target_zh_not_blank")),
        sa.ForeignKeyConstraint(
            ["entry_id"],
            ["entries.id"],
            name=op.f("daily_items_entry_id_fkey"),
            onupdate="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["field_id"], ["fields.id"], name=op.f("daily_items_field_id_fkey")
        ),
        sa.PrimaryKeyConstraint("date", "kind", name=op.f("daily_items_pkey")),
    )
    op.create_index(op.f("daily_items_entry_id_idx"), "daily_items", ["entry_id"], unique=False)
    op.create_index(
        op.f("daily_items_source_en_idx"),
        "daily_items",
        ["source_en"],
        unique=False,
        postgresql_using="hash",
    )
    op.create_table(
        "senses",
        sa.Column("entry_id", sa.Text(collation="C"), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("pos", sa.Text(), server_default="", nullable=False),
        sa.Column("gloss_zh", sa.Text(), nullable=False),
        sa.Column("gloss_en", sa.Text(), nullable=True),
        sa.Column("source_id", sa.Text(), server_default="editor", nullable=False),
        sa.CheckConstraint("gloss_en ~ '\\S'", name=op.f("senses_gloss_en_not_blank")),
        sa.CheckConstraint("gloss_zh ~ '\\S'", name=op.f("senses_gloss_zh_not_blank")),
        sa.CheckConstraint(
            "pos ~ '^([a-z]+\\.)?$'", name=op.f("senses_pos_is_abbreviation_with_full_stop")
        ),
        sa.CheckConstraint(
            "source_id <> 'editor' OR octet_length(gloss_zh) > char_length(gloss_zh)",
            name=op.f("senses_gloss_zh_has_chinese"),
        ),
        sa.ForeignKeyConstraint(
            ["entry_id"],
            ["entries.id"],
            name=op.f("senses_entry_id_fkey"),
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["source_id"], ["sources.id"], name=op.f("senses_source_id_fkey")),
        sa.PrimaryKeyConstraint("entry_id", "position", name=op.f("senses_pkey")),
    )
    op.create_table(
        "word_book_items",
        sa.Column("book_id", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("entry_id", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "dictionary_id",
            sa.Text(collation="C"),
            sa.Computed("split_part(entry_id, ':', 1)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "headword",
            sa.Text(),
            sa.Computed("substr(entry_id, strpos(entry_id, ':') + 1)", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["book_id"],
            ["word_books.id"],
            name=op.f("word_book_items_book_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["entry_id"],
            ["entries.id"],
            name=op.f("word_book_items_entry_id_fkey"),
            onupdate="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("book_id", "position", name=op.f("word_book_items_pkey")),
        sa.UniqueConstraint(
            "book_id", "headword", name=op.f("word_book_items_book_id_headword_key")
        ),
    )
    op.create_index(
        op.f("word_book_items_entry_id_idx"), "word_book_items", ["entry_id"], unique=False
    )
    op.create_table(
        "examples",
        sa.Column("entry_id", sa.Text(collation="C"), nullable=False),
        sa.Column("sense_position", sa.Integer(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("en", sa.Text(), nullable=False),
        sa.Column("zh", sa.Text(), nullable=False),
        sa.Column("source_id", sa.Text(), server_default="editor", nullable=False),
        sa.Column("attribution", sa.Text(), nullable=True),
        sa.CheckConstraint("en ~ '\\S'", name=op.f("examples_en_not_blank")),
        sa.CheckConstraint("zh ~ '\\S'", name=op.f("examples_zh_not_blank")),
        sa.ForeignKeyConstraint(
            ["entry_id", "sense_position"],
            ["senses.entry_id", "senses.position"],
            name=op.f("examples_entry_id_sense_position_fkey"),
            onupdate="CASCADE",
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["source_id"], ["sources.id"], name=op.f("examples_source_id_fkey")
        ),
        sa.PrimaryKeyConstraint(
            "entry_id", "sense_position", "position", name=op.f("examples_pkey")
        ),
    )
    op.create_index(
        op.f("examples_en_idx"), "examples", ["en"], unique=False, postgresql_using="hash"
    )


def downgrade() -> None:
    op.drop_index(op.f("examples_en_idx"), table_name="examples", postgresql_using="hash")
    op.drop_table("examples")
    op.drop_index(op.f("word_book_items_entry_id_idx"), table_name="word_book_items")
    op.drop_table("word_book_items")
    op.drop_table("senses")
    op.drop_index(
        op.f("daily_items_source_en_idx"), table_name="daily_items", postgresql_using="hash"
    )
    op.drop_index(op.f("daily_items_entry_id_idx"), table_name="daily_items")
    op.drop_table("daily_items")
    op.drop_index(
        op.f("entries_variant_keys_idx"),
        table_name="entries",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(op.f("entries_search_key_idx"), table_name="entries")
    op.drop_index(op.f("entries_dictionary_id_idx"), table_name="entries")
    op.drop_table("entries")
    op.drop_table("word_books")
    op.drop_table("dictionaries")
    op.drop_table("sources")
    op.drop_table("packs")
    op.drop_table("pack_build_requests")
    op.drop_table("pack_build_failures")
    op.drop_table("fields")
    op.drop_table("editor_changes")
    op.drop_table("daily_pool_items")
    op.drop_table("content_imports")
