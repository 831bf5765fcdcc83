"""How the search index and a search query split text into words."""

import re

# Created by the first migration. It ignores case and accents, and assumes no language.
TEXT_SEARCH_CONFIGURATION = "simple_unaccent"

# Thai, Lao, Burmese, Khmer, Japanese, Chinese and Korean do not separate every word with a space,
# so each of their characters is indexed as a word. PostgreSQL and `re` both accept this pattern.
UNSPACED_CHARACTER = (
    r"[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3005\u3040-\u30FF\u3400-\u9FFF"
    r"\uAC00-\uD7A3\uF900-\uFAFF\uFF66-\uFF9F\U00020000-\U0003FFFF]"
)

SEARCH_VECTOR = (
    f"to_tsvector('{TEXT_SEARCH_CONFIGURATION}'::regconfig,"
    rf" regexp_replace(body, '({UNSPACED_CHARACTER})'::text, ' \1 '::text, 'g'::text))"
)


def separate_unspaced_characters(text: str) -> str:
    return re.sub(f"({UNSPACED_CHARACTER})", r" \1 ", text)


def list_unspaced_words(text: str) -> list[str]:
    return re.findall(f"{UNSPACED_CHARACTER}+", text)
