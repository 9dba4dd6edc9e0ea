"""Tables of how much content is published."""

from rich.table import Column, Table
from sqlalchemy import func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from gewu.catalogue.models import Dictionary, Entry, Sense


def build_count_tables(session: Session) -> list[Table]:
    return [
        _build_count_table(session, "Field", Dictionary.field_id),
        _build_count_table(session, "Dictionary", Dictionary.id),
        _build_count_table(session, "Source", Sense.source_id),
    ]


def _build_count_table(session: Session, title: str, group: InstrumentedAttribute[str]) -> Table:
    rows = session.execute(
        select(group, func.count(Entry.id.distinct()), func.count())
        .join_from(Dictionary, Entry)
        .join(Sense)
        .where(Dictionary.is_published)
        .group_by(func.rollup(group))
        .order_by(group)
    )
    table = Table(title, Column("Entries", justify="right"), Column("Senses", justify="right"))
    for group_id, entry_count, sense_count in rows:
        table.add_row(group_id or "Total", f"{entry_count:,}", f"{sense_count:,}")
    return table
