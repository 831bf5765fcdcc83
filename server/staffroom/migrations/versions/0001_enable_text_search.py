"""Enable text search"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.execute("CREATE TEXT SEARCH CONFIGURATION simple_unaccent (COPY = simple)")
    op.execute(
        "ALTER TEXT SEARCH CONFIGURATION simple_unaccent ALTER MAPPING"
        " FOR word, hword, hword_part, numword, numhword, hword_numpart WITH unaccent, simple"
    )


def downgrade() -> None:
    op.execute("DROP TEXT SEARCH CONFIGURATION simple_unaccent")
    op.execute("DROP EXTENSION unaccent")
