import csv

from gewu.translation.tokens import Tag
from tests.translation.factories import CONTENT_DIRECTORY, LEXICON


def test_every_frame_has_one_slot_for_its_complement():
    invalid_keys = [
        key
        for key, frame in LEXICON.frames.items()
        for template in filter(None, [frame.template, frame.passive_template])
        if template.count("…") != 1
    ]

    assert invalid_keys == []


def test_every_preposition_and_subordinator_has_one_slot_for_its_complement():
    meanings = [(tag, meaning) for (_, tag, _), meaning in LEXICON.collocation_meanings.items()]
    for readings in LEXICON.readings_by_lemma.values():
        meanings += [(reading.tag, reading.meaning) for reading in readings]

    templates = [meaning for tag, meaning in meanings if tag in (Tag.PREPOSITION, Tag.SUBORDINATOR)]

    assert [template for template in templates if template.count("…") != 1] == []


def test_the_lexicon_names_only_existing_subjects():
    with (CONTENT_DIRECTORY / "dictionaries.tsv").open(encoding="utf-8") as file:
        subject_ids = {row["subject"] or row["id"] for row in csv.DictReader(file, delimiter="\t")}

    named_ids = {subject_id for subject_id, _ in LEXICON.narrow_senses | LEXICON.subject_cues}

    assert named_ids.union(*LEXICON.subject_meanings.values()) <= subject_ids
