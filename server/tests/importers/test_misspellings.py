import pytest

from gewu.importers.misspellings import MisspellingDetector

FREQUENT_GLOSSES = {
    "aileron": "副翼",
    "bandwidth": "带宽",
    "begin": "开始",
    "beginning": "开始",
    "definite": "明确的",
    "encode": "编码",
    "encoded": "编码",
    "entropy": "熵",
    "error": "错误",
    "mute": "哑的",
    "optimize": "优化",
    "parity": "奇偶",
    "perturbation": "扰动",
    "phosphate": "磷酸盐",
    "protocol": "协议",
    "quit": "退出",
    "rupture": "破裂",
    "yield": "产量",
}
DETECTOR = MisspellingDetector(
    set(FREQUENT_GLOSSES),
    FREQUENT_GLOSSES,
    usage_counts={},
    basic_words=["the", "which", "best", "quiet"],
    glossary_terms=["preprocess", "quinoline"],
)


@pytest.mark.parametrize(
    ("headword", "term"),
    [
        pytest.param("protocal", "会谈纪要", id="wrong vowel"),
        pytest.param("yeild", "捕获", id="transposition"),
        pytest.param("begining", "起点", id="doubling"),
        pytest.param("pertubation", "摄动", id="omission"),
        pytest.param("definate", "多库酯钠", id="wrong vowel in the ending of an adjective"),
        pytest.param("preproccess", "预加工", id="doubling in a glossary term"),
        pytest.param("cntropy", "熵", id="impossible first letter"),
        pytest.param("bandwidty", "带宽", id="same meaning"),
        pytest.param("parity errir", "奇偶错误", id="word of a phrase"),
        pytest.param("wich", "湿草地", id="obscure word, typo of a basic one"),
        pytest.param("TEH", "测试设备接线图", id="obscure abbreviation, typo of a basic word"),
    ],
)
def test_a_misspelling_is_suspected(headword, term):
    assert DETECTOR.is_suspected(headword, [term])


@pytest.mark.parametrize(
    ("headword", "term"),
    [
        pytest.param("mutex", "互斥量", id="added letter, another meaning"),
        pytest.param("qubit", "量子位", id="inserted letter, another meaning"),
        pytest.param("taileron", "尾部副翼", id="another first letter"),
        pytest.param("quinolone", "喹诺酮", id="neighbor of a glossary term"),
        pytest.param("phosphite", "抗氧剂", id="another chemical ending"),
        pytest.param("encoder", "编码器", id="derivative"),
        pytest.param("optimise", "优化", id="British spelling"),
        pytest.param("ruptura", "破裂", id="Latin"),
        pytest.param("quit", "退出", id="attested word, typo of a basic one"),
        pytest.param("BST", "英国夏令时", id="abbreviation, a letter short of a short word"),
    ],
)
def test_a_real_word_near_a_frequent_one_is_not_suspected(headword, term):
    assert not DETECTOR.is_suspected(headword, [term])


def test_a_spelling_that_rivals_the_frequent_one_is_not_suspected():
    usage_counts = {"adaptor": 12, "adapter": 60}
    detector = MisspellingDetector(
        {"adapter"}, {"adapter": "适配器"}, usage_counts, basic_words=[], glossary_terms=[]
    )

    assert not detector.is_suspected("adaptor", ["适配器"])
