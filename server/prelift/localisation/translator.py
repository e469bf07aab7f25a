"""The texts of mail and exports, from locales/<language>.toml."""

import tomllib
from collections.abc import Mapping, Sequence
from datetime import datetime
from functools import cache
from pathlib import Path
from zoneinfo import ZoneInfo

from babel import Locale
from babel.dates import format_date, format_time

from prelift.core.enums import Language

_LOCALE_DIRECTORY = Path(__file__).with_name("locales")


class Translator:
    def __init__(self, language: Language) -> None:
        self.language = language
        # The English texts are British, and so are their dates.
        self.locale = Locale.parse("en_GB" if language is Language.EN else language.value)
        path = _LOCALE_DIRECTORY / f"{language}.toml"
        self.messages = {
            f"{section}.{name}": message
            for section, table in tomllib.loads(path.read_text(encoding="utf-8")).items()
            for name, message in table.items()
        }

    def translate(self, key: str, count: int | None = None, **values: object) -> str:
        """Fill in the message at `key`. `count` selects its CLDR plural form."""
        message = self.messages[key]
        template: str = message if count is None else message[self.locale.plural_form(count)]
        return template.format(count=count, **values)

    def format_timestamp(self, timestamp: datetime, time_zone: ZoneInfo) -> str:
        local = timestamp.astimezone(time_zone)
        day = format_date(local.date(), "long", self.locale)
        time = format_time(local.time(), "short", locale=self.locale)
        return f"{day}, {time} ({time_zone.key})"

    def select_text(self, texts: Mapping[str, str], org_languages: Sequence[Language]) -> str:
        """Return a question's text in this language, else the organisation's, else any."""
        candidates = (self.language, *org_languages, *texts)
        return next(texts[language] for language in candidates if language in texts)


@cache
def get_translator(language: Language) -> Translator:
    return Translator(language)
