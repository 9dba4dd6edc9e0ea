import hashlib
from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.orm import Session, aliased

from gewu.catalogue.models import Dictionary, Field, Source
from gewu.catalogue.service import CATALOGUE_ORDER
from gewu.localization import Language, LocalizedText
from gewu.packs import schemas
from gewu.packs.errors import PackNotFoundError
from gewu.packs.models import Pack

_AnyVersion = aliased(Pack)
IS_CURRENT_PACK = (Pack.dictionary_id == Dictionary.id) & (
    Pack.version
    == select(func.max(_AnyVersion.version))
    .where(_AnyVersion.dictionary_id == Dictionary.id)
    .correlate(Dictionary)
    .scalar_subquery()
)
_SELECT_PUBLISHED_CHECKSUMS = (
    select(Pack.checksum).join(Dictionary, IS_CURRENT_PACK).where(Dictionary.is_published)
)


def list_published_dictionaries(session: Session, language: Language) -> list[schemas.Dictionary]:
    sources = session.scalars(select(Source).order_by(Source.id)).all()
    rows = session.execute(
        select(Dictionary, Pack)
        .join(Pack, IS_CURRENT_PACK)
        .join(Field, Field.id == Dictionary.field_id)
        .where(Dictionary.is_published)
        .order_by(*CATALOGUE_ORDER)
    )
    return [_serialize_dictionary(dictionary, pack, sources, language) for dictionary, pack in rows]


def get_published_pack(session: Session, dictionary_id: str, version: int | None) -> Pack:
    """Return the pack with `version`, or the current one if `version` is None."""
    pack = session.scalar(
        select(Pack)
        .join(Dictionary, Dictionary.id == Pack.dictionary_id)
        .where(Dictionary.id == dictionary_id, Dictionary.is_published)
        .where(IS_CURRENT_PACK if version is None else Pack.version == version)
    )
    if pack is None:
        raise PackNotFoundError
    return pack


def get_catalogue_revision(session: Session) -> str:
    """Return a value that changes whenever a dictionary is rebuilt, published or withdrawn."""
    checksums = session.scalars(_SELECT_PUBLISHED_CHECKSUMS)
    return hashlib.sha256("".join(sorted(checksums)).encode()).hexdigest()


def _serialize_dictionary(
    dictionary: Dictionary, pack: Pack, sources: Sequence[Source], language: Language
) -> schemas.Dictionary:
    return schemas.Dictionary(
        id=dictionary.id,
        field_id=dictionary.field_id,
        subject_id=dictionary.subject_id,
        title=LocalizedText(en=dictionary.title_en, zh=dictionary.title_zh).get_text(language),
        title_zh=dictionary.title_zh,
        title_en=dictionary.title_en,
        description_zh=dictionary.description_zh,
        description_en=dictionary.description_en,
        sort_index=dictionary.sort_index,
        entry_count=pack.entry_count,
        pack_version=pack.version,
        pack_size_bytes=pack.size_bytes,
        checksum=pack.checksum,
        format_version=pack.format_version,
        sources=[source for source in sources if source.id in pack.source_ids],
    )
