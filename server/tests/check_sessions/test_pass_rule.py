import json
from pathlib import Path

import pytest

from prelift.check_sessions.pass_rule import evaluate_answers
from prelift.questions.schemas import SnapshotQuestion

CASES = json.loads(Path(__file__).with_name("pass_rule_cases.json").read_text(encoding="utf-8"))


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_pass_rule(case):
    questions = [SnapshotQuestion.model_construct(**question) for question in case["questions"]]
    assert (
        evaluate_answers(questions, case["answers"], case["photoQuestionIds"]) == case["expected"]
    )
