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
    "participle clause": ("We use data sent by sensors.", "我们使用由传感器发送的数据。"),
    "relative clause": ("Each node that stores data is safe.", "每个存储数据的节点是安全的。"),
    "object relative clause": ("The method that we use is simple.", "我们使用的方法很简单。"),
    "inserted modifier": ("The pump, which is old, leaks.", "泵（很旧）泄漏。"),
    "adverbial relative clause": ("the temperature at which water boils", "水沸腾的温度"),
}
VERB_CASES = {
    "preposition before the verb": ("We test it in the laboratory.", "我们在实验室中测试它。"),
    "verb frame": ("It converts light into heat.", "它将光转换为热量。"),
    "passive frame": ("The pump is used to remove water.", "泵用于去除水。"),
    "extent": ("It reduces the cost by 20%.", "它将成本降低 20%。"),
    "from and to": ("The speed rose from 4 to 7.", "速度从 4 上升到 7。"),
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
}
CLAUSE_CASES = {
    "leading purpose": ("To save energy, we close it.", "为了节省能量，我们关闭它。"),
    "fronted subordinate clause": ("The pump stops if the pipe leaks.", "如果管道泄漏，泵停止。"),
    "trailing subordinate clause": ("It runs until the pump stops.", "它运行，直到泵停止。"),
    "concession": ("Although it is small, it is heavy.", "尽管它很小，但它很重。"),
    "if then": ("If A1 rises, then B1 falls.", "如果 A1 上升，那么 B1 下降。"),
    "sentence relative": ("It leaks, which wastes water.", "它泄漏，这浪费水。"),
    "universal subject": ("All nodes store data.", "所有节点都存储数据。"),
    "unless": ("It runs unless the pump stops.", "除非泵停止，否则它运行。"),
    "contrasting while": ("A1 rises, while B1 falls.", "A1 上升，而 B1 下降。"),
    "coordinated clauses": ("A1 stores data and B1 reads it.", "A1 存储数据，且 B1 读取它。"),
    "content clause": ("Results show that the cost is low.", "结果表明成本很低。"),
    "indirect question": ("We check whether the file exists.", "我们检查文件是否存在。"),
    "yes-no question": ("Does the pump leak?", "泵泄漏吗？"),
    "impersonal it": ("It is difficult to measure the force.", "难以测量力。"),
    "let": ("Let x be a vector.", "设 x 是一个向量。"),
    "the more, the more": ("The higher the speed, the lower the cost.", "速度越高，成本越低。"),
    "brackets": ("The error (see Fig. 2) is small.", "误差（参见图 2）很小。"),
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


def test_a_known_abbreviation_stays_in_the_translation():
    senses = [build_sense("TCP", "传输控制协议", pos="abbr.")]

    assert translate_text("We use TCP.", senses) == "我们使用 TCP。"
