from collections.abc import Mapping
from email.message import EmailMessage
from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

from prelift.localisation.translator import Translator

_templates = Environment(
    loader=FileSystemLoader(Path(__file__).with_name("templates")),
    autoescape=select_autoescape(["html.jinja"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def build_message(
    template_name: str, translator: Translator, subject: str, values: Mapping[str, object]
) -> EmailMessage:
    """Render the text and HTML templates of `template_name` into a message without addresses."""
    text, html = (
        _templates.get_template(f"{template_name}.{extension}.jinja").render(
            values, t=translator.translate, language=translator.language, subject=subject
        )
        for extension in ("txt", "html")
    )
    message = EmailMessage()
    # The word joiner keeps a user's "=?...?=" from being decoded as an RFC 2047 encoded word.
    message["Subject"] = subject.replace("=?", "=\N{WORD JOINER}?")
    message.set_content(text, cte="quoted-printable")
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    return message
