"""Add the values digest of reports"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    # Each profile's next regeneration fills it in.
    op.add_column("reports", sa.Column("values_digest", postgresql.JSONB(none_as_null=True), nullable=True))


def downgrade() -> None:
    op.drop_column("reports", "values_digest")
