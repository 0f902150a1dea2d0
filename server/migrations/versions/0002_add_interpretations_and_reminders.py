"""Add interpretations, summaries and reminders"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "overall_summaries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("headline", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("watched_codes", postgresql.JSONB(), nullable=False),
        sa.Column("based_on_report_ids", postgresql.JSONB(), nullable=False),
        sa.Column("latest_lab_date", sa.Date(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_overall_summaries_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_overall_summaries")),
        sa.UniqueConstraint("profile_id", name=op.f("uq_overall_summaries_profile_id")),
    )
    op.create_table(
        "reminders",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("analyte_code", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("is_marked_done", sa.Boolean(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("baseline_date", sa.Date(), nullable=False),
        sa.Column("is_retested", sa.Boolean(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_reminders_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("profile_id", "id", name=op.f("pk_reminders")),
    )
    op.add_column("reports", sa.Column("input_hash", sa.Text(), nullable=True))
    op.add_column("reports", sa.Column("headline", sa.Text(), nullable=False, server_default=""))
    op.add_column("reports", sa.Column("summary", sa.Text(), nullable=False, server_default=""))
    op.add_column("reports", sa.Column("doctor_questions", postgresql.JSONB(), nullable=False, server_default="[]"))
    op.add_column("result_values", sa.Column("ref_label", sa.Text(), nullable=True))
    op.add_column("result_values", sa.Column("panel_name", sa.Text(), nullable=True))
    op.add_column("result_values", sa.Column("full_explanation", sa.Text(), nullable=False, server_default=""))
    op.add_column("result_values", sa.Column("rank", sa.Integer(), nullable=False, server_default="0"))
    op.add_column("result_values", sa.Column("notice", sa.String(32), nullable=True))
    op.add_column("result_values", sa.Column("is_primary", sa.Boolean(), nullable=False, server_default="false"))
    op.add_column("result_values", sa.Column("change", postgresql.JSONB(), nullable=True))
    op.add_column("result_values", sa.Column("chart_scale", postgresql.JSONB(), nullable=True))
    op.add_column(
        "result_values", sa.Column("is_cycle_data_missing", sa.Boolean(), nullable=False, server_default="false")
    )


def downgrade() -> None:
    op.drop_column("result_values", "is_cycle_data_missing")
    op.drop_column("result_values", "chart_scale")
    op.drop_column("result_values", "change")
    op.drop_column("result_values", "is_primary")
    op.drop_column("result_values", "notice")
    op.drop_column("result_values", "rank")
    op.drop_column("result_values", "full_explanation")
    op.drop_column("result_values", "panel_name")
    op.drop_column("result_values", "ref_label")
    op.drop_column("reports", "doctor_questions")
    op.drop_column("reports", "summary")
    op.drop_column("reports", "headline")
    op.drop_column("reports", "input_hash")
    op.drop_table("reminders")
    op.drop_table("overall_summaries")
