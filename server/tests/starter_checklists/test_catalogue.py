import pytest

from prelift.core.enums import AnswerValue, Language, NotOkAction
from prelift.starter_checklists.catalogue import STARTER_CHECKLISTS, STARTER_QUESTIONS
from prelift.starter_checklists.schemas import StarterChecklistKey


@pytest.mark.parametrize("key", StarterChecklistKey)
def test_checklist_has_10_to_20_distinct_questions(key):
    question_keys = STARTER_CHECKLISTS[key].question_keys
    assert 10 <= len(set(question_keys)) == len(question_keys) <= 20


@pytest.mark.parametrize("key", StarterChecklistKey)
def test_checklist_mixes_ok_answers_and_actions(key):
    questions = [STARTER_QUESTIONS[name] for name in STARTER_CHECKLISTS[key].question_keys]
    assert {question.ok_answer for question in questions} == set(AnswerValue)
    assert {question.on_not_ok for question in questions} == set(NotOkAction)


def test_every_name_and_question_is_in_every_language():
    translations = [starter.names for starter in STARTER_CHECKLISTS.values()]
    translations += [question.texts for question in STARTER_QUESTIONS.values()]
    assert [texts for texts in translations if set(texts) != set(Language)] == []


def test_every_question_is_used():
    used_keys = {key for starter in STARTER_CHECKLISTS.values() for key in starter.question_keys}
    assert used_keys == set(STARTER_QUESTIONS)


def test_every_shutdown_question_is_mandatory():
    optional_questions = [
        question for question in STARTER_QUESTIONS.values() if not question.mandatory
    ]
    assert {question.on_not_ok for question in optional_questions} == {NotOkAction.PHOTO}
