import csv
from io import StringIO

import pytest

from prelift.core.enums import Language
from prelift.history.spreadsheet import escape_text, format_rows


@pytest.mark.parametrize(
    "text", ["=1+1", "+1", "-1", "@A1", "\uff1d1", "a,=1", "a;=1", 'a;"=1', "a\n=1"]
)
@pytest.mark.parametrize("language", [Language.EN, Language.DE])
def test_no_cell_is_a_formula_under_either_delimiter(text, language):
    content = format_rows([["first", escape_text(text)]], language)
    for delimiter in ",;":
        rows = csv.reader(StringIO(content), delimiter=delimiter)
        assert {cell[:1] for row in rows for cell in row}.isdisjoint("=+-@\uff1d")


@pytest.mark.parametrize("text", ["007", "3-12", "1E5", "1.10", "123456789012"])
def test_text_that_excel_would_convert_is_marked(text):
    assert escape_text(text) == f"'{text}"


@pytest.mark.parametrize("text", ["FL-01", "7", "42", "Cold store, -20 °C", ""])
def test_ordinary_text_is_unchanged(text):
    assert escape_text(text) == text
