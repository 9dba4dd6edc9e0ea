import pytest

from tests.translation.factories import build_sense, read_tokens


@pytest.mark.parametrize(
    ("subject_id", "expected"), [("ships", "船宽"), ("law", "梁"), (None, "梁")]
)
def test_an_everyday_word_has_a_specialist_sense_only_in_its_subject(subject_id, expected):
    readings = read_tokens("The beam is large.", [build_sense("beam", "船宽")], subject_id)

    assert readings["beam"].meaning == expected


@pytest.mark.parametrize(
    ("text", "expected"), [("The tree is on the wellhead.", "采油树"), ("The tree is large.", "树")]
)
def test_a_narrow_sense_needs_a_word_from_its_usage(text, expected):
    senses = [build_sense("tree", "采油树", usage="Valves on a wellhead.")]

    assert read_tokens(text, senses, "ships")["tree"].meaning == expected


def test_the_sense_whose_usage_shares_a_word_with_the_text_wins():
    senses = [
        build_sense("pitch", "纵摇", usage="Rotation in waves."),
        build_sense("pitch", "螺距", usage="Advance of a blade in one turn."),
    ]

    assert read_tokens("The pitch of the blade", senses, "ships")["pitch"].meaning == "螺距"


def test_a_plain_word_never_has_a_specialist_sense():
    readings = read_tokens("The result is good.", [build_sense("result", "战果")], "ships")

    assert readings["result"].meaning == "结果"


@pytest.mark.parametrize(("subject_id", "expected"), [("law", "主观标准"), ("ships", "主观测试")])
def test_an_everyday_phrase_has_a_specialist_sense_only_in_its_subject(subject_id, expected):
    senses = [build_sense("subjective test", "主观标准", subject_id="law")]

    readings = read_tokens("We use a subjective test.", senses, subject_id)

    assert readings["subjective test"].meaning == expected


def test_the_lexicon_can_give_a_word_a_meaning_in_one_subject():
    assert read_tokens("The buyer may sue.", subject_id="law")["may"].meaning == "可以"


def test_a_glossary_outranks_an_open_dictionary():
    senses = [
        build_sense("keel", "平底船", subject_id="general", is_curated=False),
        build_sense("keel", "龙骨（船体）；船脊"),
    ]

    assert read_tokens("The keel is long.", senses)["keel"].meaning == "龙骨"


def test_a_common_word_links_to_its_general_entry():
    senses = [
        build_sense("beam", "船宽"),
        build_sense("beam", "横梁", subject_id="general", is_curated=False),
    ]

    assert read_tokens("The beam is large.", senses)["beam"].entry_id == "general:beam"


def test_a_capitalized_name_is_not_read_as_a_common_noun():
    senses = [build_sense("smith", "铁匠", is_curated=False)]

    assert read_tokens("It was proved by Smith.", senses)["Smith"].meaning == ""


def test_a_unit_has_no_specialist_sense_after_a_number():
    assert read_tokens("It is 5 meters.", subject_id="buildings")["meters"].meaning == "米"


def test_a_unit_is_not_read_as_an_abbreviation():
    senses = [build_sense("MW", "分子量", pos="abbr.")]

    assert read_tokens("It produces 5 MW.", senses)["MW"].meaning == ""


@pytest.mark.parametrize(
    ("text", "word", "expected"),
    [
        ("It plays a key role.", "plays", "发挥"),
        ("It plays the video.", "plays", "播放"),
        ("Measures were taken.", "taken", "采取"),
        ("It drops the packet.", "drops", "丢弃"),
        ("The pressure drops.", "drops", "下降"),
        ("It exceeds the critical value.", "critical", "临界"),
        ("It runs at high speed.", "at", "以…"),
        ("It is a graph-based method.", "graph-based", "基于图的"),
        ("It is a multi-layer film.", "multi-layer", "多层"),
        ("It is the key to quality.", "key", "关键"),
        ("The column and the beam buckle.", "column", "柱"),
        ("Each column of the table is full.", "column", "列"),
        ("The force that the motor applies is small.", "applies", "施加"),
        ("The server fails.", "fails", "发生故障"),
        ("It picks the part up.", "picks", "拾取"),
        ("It runs three times.", "times", "次"),
        ("It is three times faster.", "times", "倍"),
        ("It was misconfigured.", "misconfigured", "错误配置"),
    ],
)
def test_neighboring_words_decide_the_meaning(text, word, expected):
    assert read_tokens(text)[word].meaning == expected


def test_a_lowercase_word_does_not_take_the_sense_of_a_name():
    senses = [
        build_sense("Flume", "日志采集系统", usage="A service that collects logs."),
        build_sense("flume", "水槽"),
    ]

    assert read_tokens("The logs float in the flume.", senses, "ships")["flume"].meaning == "水槽"
