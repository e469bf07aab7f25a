import re

import pytest

from prelift.core.enums import Language
from prelift.localisation.translator import get_translator


def collect_placeholders(language):
    return {
        (key, frozenset(re.findall(r"\{(\w+)\}", text)))
        for key, message in get_translator(language).messages.items()
        for text in (message.values() if isinstance(message, dict) else [message])
    }


@pytest.mark.parametrize("language", Language)
def test_keys_and_placeholders_match_english(language):
    assert collect_placeholders(language) == collect_placeholders(Language.EN)


@pytest.mark.parametrize("language", Language)
def test_plural_messages_have_every_form_of_the_language(language):
    translator = get_translator(language)
    messages = translator.messages.values()
    forms = {frozenset(message) for message in messages if isinstance(message, dict)}
    assert forms == {translator.locale.plural_form.tags | {"other"}}


@pytest.mark.parametrize(
    ("count", "noun"),
    [(1, "zdjęcie"), (2, "zdjęcia"), (5, "zdjęć"), (12, "zdjęć"), (22, "zdjęcia")],
)
def test_polish_plural_follows_the_count(count, noun):
    text = get_translator(Language.PL).translate("defect_mail.photos_attached", count)
    assert text == f"Załączono {count} {noun}."


def test_question_text_falls_back_to_the_organisations_language():
    texts = {"en": "Brakes?", "de": "Bremsen?"}
    assert get_translator(Language.PL).select_text(texts, [Language.DE]) == "Bremsen?"
