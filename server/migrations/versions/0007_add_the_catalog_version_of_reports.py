"""Add the catalog version of reports and the former analyte code of values"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    # Version 0 makes each profile's next regeneration match its unknown tests again.
    op.add_column("reports", sa.Column("catalog_version", sa.Integer(), nullable=False, server_default="0"))
    op.add_column("result_values", sa.Column("former_analyte_code", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("result_values", "former_analyte_code")
    op.drop_column("reports", "catalog_version")
