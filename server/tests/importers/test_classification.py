import pytest

from gewu.importers.classification import Classifier, read_classification_rules
from gewu.importers.content import ContentError
from gewu.importers.definitions import read_dictionaries
from gewu.importers.senses import LabeledSense
from tests.importers.factories import CONTENT_DIRECTORY


@pytest.fixture(scope="module")
def classifier():
    dictionary_ids = [dictionary.id for dictionary in read_dictionaries(CONTENT_DIRECTORY)]
    return Classifier(read_classification_rules(CONTENT_DIRECTORY, dictionary_ids))


@pytest.mark.parametrize(
    ("headword", "label", "term", "expected"),
    [
        ("encryption keys", "计", "加密密钥", "cryptography"),
        ("increased density", "计", "增加密度", "computing"),
        ("residual estate", "法", "剩余财产", "civil-commercial-law"),
        ("rural population", "法", "农村人口", None),
        ("fan impeller", "化", "风扇叶轮", "mechanical"),
        ("ferric tribromide", "机", "溴化铁", "chemistry"),
        ("anapaite", "化", "三斜磷钙铁矿", None),
        ("zoalene", "化", "5-二硝基邻甲苯酰胺", None),
        ("cargo aeroplane", "", "运货飞机", "aircraft-engineering"),
        ("aircraft carrier", "", "航空母舰", "general"),
        ("Port Said", "", "塞得港", "general"),
        ("idol worship", "网络", "偶像崇拜", None),
    ],
)
def test_a_sense_goes_to_the_dictionary_of_its_subject(classifier, headword, label, term, expected):
    sense = LabeledSense(headword, label, "", (term,), "ecdict")

    assert classifier.classify_sense(sense) == expected


def test_a_rule_for_an_unknown_dictionary_is_refused():
    with pytest.raises(ContentError, match="unknown dictionaries"):
        read_classification_rules(CONTENT_DIRECTORY, ["computing"])
