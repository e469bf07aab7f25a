"""The built-in checklists and their questions, read from the TOML files beside this module."""

import tomllib
from pathlib import Path
from typing import Any

from pydantic import BaseModel

from prelift.core.enums import Language
from prelift.core.schemas import Name
from prelift.questions.schemas import QuestionCreate
from prelift.starter_checklists.schemas import StarterChecklistKey


class StarterDefinition(BaseModel):
    names: dict[Language, Name]
    question_keys: list[str]


def _load_toml(file_name: str) -> dict[str, Any]:
    return tomllib.loads(Path(__file__).with_name(file_name).read_text(encoding="utf-8"))


STARTER_QUESTIONS = {
    key: QuestionCreate.model_validate(table) for key, table in _load_toml("questions.toml").items()
}
STARTER_CHECKLISTS = {
    StarterChecklistKey(key): StarterDefinition.model_validate(table)
    for key, table in _load_toml("checklists.toml").items()
}
