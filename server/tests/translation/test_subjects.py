from gewu.translation.analysis.subjects import Glossary, GlossaryText, SubjectIndex

HULLS = Glossary("naval-architecture", "ships", "ships")
CONTRACTS = Glossary("civil-law", "law", "law")
INDEX = SubjectIndex(
    [
        *[GlossaryText(HULLS, "hull", "The order of the hull")] * 4,
        *[GlossaryText(CONTRACTS, "court", "The order of the court")] * 4,
        GlossaryText(HULLS, "free surface", "A free surface"),
        GlossaryText(CONTRACTS, "easement", "The surface is free"),
    ],
    cues=[("law", "lawyer")],
)


def test_a_word_that_one_subject_uses_reveals_it():
    assert INDEX.detect_topic("Hulls rust.", []).subject_ids == ["ships"]


def test_a_cue_reveals_a_subject_whose_glossaries_lack_it():
    assert INDEX.detect_topic("Ask lawyers.", []).subject_ids == ["law"]


def test_the_detected_subjects_belong_to_one_field():
    assert len(INDEX.detect_topic("hull court", []).subject_ids) == 1


def test_a_word_that_all_subjects_use_reveals_none():
    assert INDEX.detect_topic("In order.", []).field_id is None


def test_one_term_does_not_decide_a_long_text():
    other_words = " ".join(f"word{index}" for index in range(100))

    assert INDEX.detect_topic(f"hull {other_words}", []).field_id is None


def test_an_unknown_field_id_is_ignored():
    assert INDEX.detect_topic("The court", ["astrology"]).field_id == "law"


def test_a_term_of_common_words_reveals_its_subject():
    assert INDEX.detect_topic("Free surfaces", []).field_id == "ships"
