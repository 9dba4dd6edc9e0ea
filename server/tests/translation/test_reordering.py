import pytest

from tests.translation.factories import build_sense, translate_text

# The English source and the expected Chinese, by the rule that the sentence needs.
NOUN_CASES = {
    "measure word": ("three ships", "三艘船舶"),
    "quantity": ("It lasts about two hours.", "它持续约两小时。"),
    "range": ("It takes 5 to 10 minutes.", "需要 5 至 10 分钟。"),
    "numbered part": ("See Section 2.", "参见第 2 节。"),
    "adjective order": ("a new graph-based method", "基于图的新方法"),
    "possessive": ("the ship's speed", "船舶的速度"),
    "of-phrase": ("the size of the file", "文件的大小"),
    "one of": ("one of the problems", "问题之一"),
    "quantity of": ("4 GB of memory", "4 GB 的内存"),
    "second modifier": ("the effect of heat on steel", "热量对钢的影响"),
    "locative modifier": ("The water in the pipe freezes.", "管道中的水冻结。"),
    "descriptive preposition": ("a method for removing noise", "用于去除噪声的方法"),
    "examples": ("metals such as iron and copper", "铁和铜等金属"),
    "noun list": ("pumps, valves, and pipes", "泵、阀门和管道"),
    "shared of-phrase": ("the size and shape of the wing", "机翼的大小和形状"),
    "parallel of-phrases": ("the size of A1 and the shape of B1", "A1 的大小和 B1 的形状"),
    "postposed adjective": ("Files larger than 5 MB are rare.", "比 5 MB 更大的文件很罕见。"),
    "participle frame": ("It reduces the time required to stop.", "它缩短停止所需的时间。"),
    "infinitive modifier": ("the ability to learn", "学习的能力"),
    "coordinated infinitives": ("the ability to add or remove data", "添加或去除数据的能力"),
    "passive infinitive": ("the file to be deleted", "要被删除的文件"),
    "participle clause": ("We use data sent by sensors.", "我们使用由传感器发送的数据。"),
    "relative clause": ("Each node that stores data is safe.", "每个存储数据的节点是安全的。"),
    "object relative clause": ("The method that we use is simple.", "我们使用的方法很简单。"),
    "inserted modifier": ("The pump, which is old, leaks.", "泵（很旧）泄漏。"),
    "adverbial relative clause": ("the temperature at which water boils", "水沸腾的温度"),
    "ordinal": ("the first message", "第一条消息"),
    "first few": ("the first two messages", "前两条消息"),
    "last years": ("It grew in the last five years.", "它在过去五年增长。"),
    "counted kinds": ("three types of pumps", "三类泵"),
    "described amount": ("a large proportion of the waste", "很大比例的废物"),
    "measured change": ("a 30% reduction in cost", "30% 的成本降低"),
    "multiple": ("It is three times the cost of steel.", "它是钢的成本的三倍。"),
    "some of": ("three of the five samples", "五个样本中的三个"),
    "compared figure": ("It is 5%, compared with 9% for steel.", "它为 5%，而钢为 9%。"),
    "chain of of-phrases": ("the cause of the failure of the pump", "泵故障的原因"),
    "end of an of-phrase": ("the cost of steel rather than the weight", "钢的成本而不是重量"),
    "comparative with an of-phrase": ("a higher risk of cancer", "更高的癌症风险"),
    "compared noun": ("It has a lower cost than steel.", "它具有比钢更低的成本。"),
    "from and to after a noun": ("the distance from the pump to the valve", "从泵到阀门的距离"),
    "removal from": ("the removal of oil from water", "从水中去除油"),
    "location after a possessive": ("our tests on steel", "我们在钢上的测试"),
    "indefinite pronoun": ("It reports something unusual.", "它报告异常的某些东西。"),
    "partitive pronoun": (
        "We found 9 bugs, 20% of which are new.",
        "我们发现了 9 个缺陷，其中 20% 是新的。",
    ),
    "adjective before a term": ("social and economic benefits", "社会和经济效益"),
    "adjective list before a term": ("social, legal and economic benefits", "社会、法律和经济效益"),
    "neither nor": ("It needs neither oil nor water.", "它不需要油或水。"),
    "substitute one": ("The new pump replaces the old one.", "新泵替换旧泵。"),
    "substitute that": ("The cost of A1 exceeds that of B1.", "A1 的成本超过 B1 的成本。"),
    "contact clause": ("The data we use are noisy.", "我们使用的数据是含噪的。"),
    "remote relative clause": (
        "a method for networks that reduces the cost",
        "降低成本的用于网络的方法",
    ),
    "adjective after an object": ("We use a pump suitable for oil.", "我们使用适用于油的泵。"),
}
VERB_CASES = {
    "preposition before the verb": ("We test it in the laboratory.", "我们在实验室中测试它。"),
    "verb frame": ("It converts light into heat.", "它将光转换为热量。"),
    "passive frame": ("The pump is used to remove water.", "泵用于去除水。"),
    "extent": ("It reduces the cost by 20%.", "它将成本降低 20%。"),
    "from and to": ("The speed rose from 4 to 7.", "速度从 4 升至 7。"),
    "origin": ("It moves oil from A1 to B1.", "它将油从 A1 移动到 B1。"),
    "time ago": ("It stopped two years ago.", "它两年前停止。"),
    "time later": ("It stopped two years later.", "它两年后停止。"),
    "adjective with a gerund": ("It is unaffected by adding oil.", "它不受添加油的影响。"),
    "elapsed time": ("It stops two hours after the test.", "它在测试之后两小时停止。"),
    "as possible": ("Stop as quickly as possible.", "尽可能快速停止。"),
    "factor": ("It grows by a factor of 3.", "它增长 3 倍。"),
    "frequency": ("It runs every five minutes.", "它每五分钟运行。"),
    "completed action": ("We removed the noise.", "我们去除了噪声。"),
    "bare passive": ("The packet is dropped.", "数据包被丢弃。"),
    "passive with an agent": ("The file is created by the server.", "文件由服务器创建。"),
    "reporting passive": ("A new method is proposed.", "提出了一种新方法。"),
    "negation": ("It does not affect the result.", "它不影响结果。"),
    "negative object": ("It requires no training.", "它不需要训练。"),
    "negative order": ("Do not open the valve.", "不要打开阀门。"),
    "copula with a scalar adjective": ("The cost is high.", "成本很高。"),
    "copula with another adjective": ("The system is linear.", "系统是线性的。"),
    "copula with a noun": ("Steel is an alloy.", "钢是一种合金。"),
    "adjective frame": ("It is sensitive to noise.", "它对噪声敏感。"),
    "graded adjective frame": ("It is less prone to errors.", "它不太容易出现误差。"),
    "adverb before a complement": ("It is suitable only for steel.", "它仅适用于钢。"),
    "coordinated prepositions": ("It is sensitive to A1 and to B1.", "它对 A1 和 B1 敏感。"),
    "adjective list": ("A1 is small, cheap and easy to use.", "A1 小、便宜且易于使用。"),
    "comparative": ("Steel is heavier than wood.", "钢比木材更重。"),
    "measured comparison": ("It is 30% lighter than steel.", "它比钢轻 30%。"),
    "there is": ("There is a crack in the pipe.", "在管道中存在一个裂纹。"),
    "there is no": ("There is no evidence.", "不存在证据。"),
    "causative": ("Noise makes the system unstable.", "噪声使系统不稳定。"),
    "linking verb": ("The flow becomes unstable.", "流动变得不稳定。"),
    "purpose": ("We add water to reduce the cost.", "我们添加水，以降低成本。"),
    "coordinated verbs": ("It reads the file and returns a list.", "它读取文件并返回列表。"),
    "object frame": ("It doubles the cost.", "它使成本加倍。"),
    "two objects": ("It sends the user a message.", "它向用户发送消息。"),
    "split phrasal verb": ("We take the cost into account.", "我们考虑成本。"),
    "location of an object": ("It reduces the delay in networks.", "它降低网络中的延迟。"),
    "means after a passive": ("The noise is blocked by closing the door.", "噪声通过关闭门阻止。"),
    "passive with an adjective": ("The door must be kept dry.", "门必须保持干燥。"),
    "passive after a modal": ("The file can be deleted.", "文件可以被删除。"),
    "passive duty": ("The file must be deleted.", "文件必须删除。"),
    "scholarly verb": ("We propose a method.", "我们提出了一种方法。"),
    "respectively": ("A1 and B1 are 5% and 9%, respectively.", "A1 和 B1 分别为 5% 和 9%。"),
    "enough": ("The pipe is long enough to reach the ground.", "管道足够长，能够到达地面。"),
    "less than": ("A1 is less sensitive than B1.", "A1 不如 B1 敏感。"),
    "not as": ("A1 is not as heavy as B1.", "A1 不如 B1 重。"),
    "infinitive with an agent": (
        "It is difficult for users to open the file.",
        "用户难以打开文件。",
    ),
    "adjective with a purpose": ("Oil is necessary to reduce wear.", "油对于减少磨损必不可少。"),
    "coordinated adjective phrases": (
        "It is easy to use and robust to noise.",
        "易于使用，且对噪声具有鲁棒性。",
    ),
    "time limit": ("It stops within two hours of the test.", "它在测试后两小时内停止。"),
    "time clause": ("The pump stops when it is hot.", "泵在很热时停止。"),
    "content clause of an infinitive": (
        "We have a duty to ensure that the pump works.",
        "我们具有确保泵工作的义务。",
    ),
}
CLAUSE_CASES = {
    "leading purpose": ("To save energy, we close it.", "为了节约能量，我们关闭它。"),
    "fronted subordinate clause": ("The pump stops if the pipe leaks.", "如果管道泄漏，则泵停止。"),
    "trailing subordinate clause": ("It runs until the pump stops.", "它运行，直到泵停止。"),
    "concession": ("Although it is small, it is heavy.", "尽管它很小，但它很重。"),
    "if then": ("If A1 rises, then B1 falls.", "如果 A1 上升，那么 B1 下降。"),
    "sentence relative": ("It leaks, which wastes water.", "它泄漏，这浪费水。"),
    "universal subject": ("All nodes store data.", "所有节点都存储数据。"),
    "unless": ("It runs unless the pump stops.", "除非泵停止，否则它运行。"),
    "contrasting while": ("A1 rises, while B1 falls.", "A1 上升，而 B1 下降。"),
    "coordinated clauses": ("A1 stores data and B1 reads it.", "A1 存储数据，且 B1 读取它。"),
    "content clause": ("We assume that the cost is low.", "我们假设成本很低。"),
    "reported finding": ("Results show that the cost is low.", "结果表明，成本很低。"),
    "indirect question": ("We check whether the file exists.", "我们检查文件是否存在。"),
    "yes-no question": ("Does the pump leak?", "泵泄漏吗？"),
    "impersonal it": ("It is difficult to measure the force.", "难以测量力。"),
    "let": ("Let x be a vector.", "设 x 是一个向量。"),
    "the more, the more": ("The higher the speed, the lower the cost.", "速度越高，成本越低。"),
    "brackets": ("The error (see Fig. 2) is small.", "误差（参见图 2）很小。"),
    "leading if": ("If A1 rises, B1 falls.", "如果 A1 上升，则 B1 下降。"),
    "not until": ("It does not stop until the pipe leaks.", "在管道泄漏之前，它不停止。"),
    "so that": ("The pipe is so long that it bends.", "管道非常长，以至于它弯曲。"),
    "prohibition": ("No user shall open the file.", "任何用户不得打开文件。"),
    "leading alternative": ("Instead of using oil, we use water.", "我们不是使用油，而是使用水。"),
    "where after a verb": ("Steel is used where the load is high.", "在载荷很高的情况下，使用钢。"),
    "absolute clause": ("A1 rose, with B1 reaching 5%.", "A1 上升，B1 达到 5%。"),
    "closing apposition": ("It leaks, a common problem.", "它泄漏，这是一个常见问题。"),
    "repeated antecedent": (
        "It creates a file, which is then deleted.",
        "它创建文件，该文件随后被删除。",
    ),
    "plural of people": ("Users stop and they wait.", "用户停止，且他们等待。"),
    "question of degree": ("We measure how quickly the pump starts.", "我们测量泵启动的快慢。"),
    "questioned object": ("We measure how much energy the pump uses.", "我们测量泵使用多少能量。"),
    "questioned subject": ("We know who owns the data.", "我们知道谁拥有数据。"),
    "result after a condition": (
        "It stops if A1 rises, which saves energy.",
        "如果 A1 上升，则它停止，这节约能量。",
    ),
}
CASES = NOUN_CASES | VERB_CASES | CLAUSE_CASES


@pytest.mark.parametrize(("text", "expected"), CASES.values(), ids=CASES)
def test_phrases_are_put_into_chinese_order(text, expected):
    assert translate_text(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "2.5 mg/L",
        "10⁶",
        "80 °C",
        "[3, 5–7]",
        "(Smith et al., 2020)",
        "y = 2x + 1",
        "O(n log n)",
        "https://example.org/a?b=1",
        "XQZ",
        "max_retry_count",
        "{object}",
        "中文，不变",
    ],
)
def test_text_that_is_not_english_passes_through_unchanged(text):
    assert text in translate_text(f"We convert {text} into a table.")


@pytest.mark.parametrize("text", ["the ability to", "how quickly"])
def test_an_unfinished_phrase_shows_no_template_slot(text):
    assert "…" not in translate_text(text)


def test_a_known_abbreviation_stays_in_the_translation():
    senses = [build_sense("TCP", "传输控制协议", pos="abbr.")]

    assert translate_text("We use TCP.", senses) == "我们使用 TCP。"


def test_a_compound_noun_does_not_repeat_its_head():
    senses = [build_sense("container", "封装格式")]

    assert translate_text("container format", senses, "ships") == "封装格式"
