from typing import TypedDict, get_args

from sqlalchemy import CheckConstraint, Computed, ForeignKey, ForeignKeyConstraint, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from gewu.catalogue.records import ExamTag, InflectionKind
from gewu.database import Base
from gewu.editing.constraints import require_slug, require_text

MAX_HEADWORD_LENGTH = 200
# Places an editor's new row after the imported ones.
DEFAULT_SORT_INDEX = "1000"

# Compared bytewise, which is faster than a locale's rules and equal on every server.
KeyText = Text(collation="C")

_IS_KNOWN_INFLECTION_KIND = " || ".join(f'@.kind == "{kind}"' for kind in get_args(InflectionKind))


class StoredInflection(TypedDict):
    kind: InflectionKind
    form: str


def build_entry_foreign_key() -> ForeignKey:
    """Reference an entry. The check waits for the commit, since an import replaces entries."""
    return ForeignKey("entries.id", onupdate="CASCADE", deferrable=True, initially="DEFERRED")


class Field(Base):
    __tablename__ = "fields"
    __table_args__ = (require_slug("id"), *require_text("name_zh", "name_en"))

    id: Mapped[str] = mapped_column(primary_key=True)
    name_zh: Mapped[str]
    name_en: Mapped[str]
    sort_index: Mapped[int] = mapped_column(server_default=DEFAULT_SORT_INDEX)


class Source(Base):
    __tablename__ = "sources"
    __table_args__ = (
        require_slug("id"),
        *require_text("title_zh", "title_en", "licence", "attribution"),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    title_zh: Mapped[str]
    title_en: Mapped[str]
    licence: Mapped[str]
    attribution: Mapped[str]
    url: Mapped[str | None]
    is_model_written: Mapped[bool] = mapped_column(server_default="false")


class Dictionary(Base):
    __tablename__ = "dictionaries"
    __table_args__ = (
        require_slug("id"),
        *require_text("title_zh", "title_en", "description_zh", "description_en"),
    )

    id: Mapped[str] = mapped_column(KeyText, primary_key=True)
    field_id: Mapped[str] = mapped_column(ForeignKey("fields.id"))
    subject_id: Mapped[str | None]
    title_zh: Mapped[str]
    title_en: Mapped[str]
    description_zh: Mapped[str]
    description_en: Mapped[str]
    sort_index: Mapped[int] = mapped_column(server_default=DEFAULT_SORT_INDEX)
    is_published: Mapped[bool] = mapped_column(server_default="false")


class Entry(Base):
    __tablename__ = "entries"
    __table_args__ = (
        CheckConstraint(r"headword !~ '^\s|\s$|[\t\n\r]'", name="headword_is_one_trimmed_line"),
        CheckConstraint(
            f"char_length(headword) BETWEEN 1 AND {MAX_HEADWORD_LENGTH}",
            name=f"headword_has_1_to_{MAX_HEADWORD_LENGTH}_characters",
        ),
        CheckConstraint("frequency BETWEEN 0 AND 100", name="frequency_is_0_to_100"),
        CheckConstraint(f"exam_tags <@ ARRAY{list(get_args(ExamTag))}", name="exam_tags_are_known"),
        CheckConstraint("('' <> ALL (aliases)) IS TRUE", name="aliases_not_blank"),
        CheckConstraint(
            "inflections = jsonb_path_query_array(inflections, 'strict $[*] ? "
            f"""(@.form.type() == "string" && ({_IS_KNOWN_INFLECTION_KIND}))', silent => true)""",
            name="inflections_have_kind_and_form",
        ),
        # Without the pending list of `fastupdate`, lookups are fast right after an import.
        Index(None, "variant_keys", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    # The SQL twin of `build_entry_id`.
    id: Mapped[str] = mapped_column(
        KeyText, Computed("dictionary_id || ':' || headword", persisted=True), primary_key=True
    )
    dictionary_id: Mapped[str] = mapped_column(
        KeyText, ForeignKey("dictionaries.id", ondelete="CASCADE"), index=True
    )
    headword: Mapped[str]
    ipa_uk: Mapped[str | None]
    ipa_us: Mapped[str | None]
    frequency: Mapped[int] = mapped_column(server_default="0")
    is_suspected_misspelling: Mapped[bool] = mapped_column(server_default="false")
    lemma: Mapped[str | None]
    inflections: Mapped[list[StoredInflection]] = mapped_column(JSONB, server_default="[]")
    aliases: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    exam_tags: Mapped[list[ExamTag]] = mapped_column(ARRAY(Text), server_default="{}")
    # NULL from an editor's change until the maintenance worker computes it.
    search_key: Mapped[str | None] = mapped_column(KeyText, index=True)
    # The search keys of the aliases and inflections.
    variant_keys: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    # Identifies what was imported, so that the next import skips an unchanged entry.
    import_checksum: Mapped[bytes | None]

    senses: Mapped[list["Sense"]] = relationship(order_by="Sense.position", passive_deletes="all")


class Sense(Base):
    __tablename__ = "senses"
    __table_args__ = (
        *require_text("gloss_zh", "gloss_en"),
        CheckConstraint(r"pos ~ '^([a-z]+\.)?$'", name="pos_is_abbreviation_with_full_stop"),
        # Catches swapped columns, and the question marks of a file saved in a Western encoding.
        CheckConstraint(
            "source_id <> 'editor' OR octet_length(gloss_zh) > char_length(gloss_zh)",
            name="gloss_zh_has_chinese",
        ),
    )

    entry_id: Mapped[str] = mapped_column(
        KeyText, ForeignKey("entries.id", ondelete="CASCADE", onupdate="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    pos: Mapped[str] = mapped_column(server_default="")
    gloss_zh: Mapped[str]
    gloss_en: Mapped[str | None]
    source_id: Mapped[str] = mapped_column(ForeignKey("sources.id"), server_default="editor")

    examples: Mapped[list["Example"]] = relationship(
        order_by="Example.position", passive_deletes="all"
    )


class Example(Base):
    __tablename__ = "examples"
    __table_args__ = (
        ForeignKeyConstraint(
            ["entry_id", "sense_position"],
            ["senses.entry_id", "senses.position"],
            ondelete="CASCADE",
            onupdate="CASCADE",
        ),
        *require_text("en", "zh"),
        Index(None, "en", postgresql_using="hash"),
    )

    entry_id: Mapped[str] = mapped_column(KeyText, primary_key=True)
    sense_position: Mapped[int] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    en: Mapped[str]
    zh: Mapped[str]
    source_id: Mapped[str] = mapped_column(ForeignKey("sources.id"), server_default="editor")
    attribution: Mapped[str | None]
