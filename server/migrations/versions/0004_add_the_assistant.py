"""add the assistant"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("role", sa.String(32), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("source_report_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("highlights", postgresql.JSONB(), nullable=False),
        sa.Column("cards", postgresql.JSONB(), nullable=False),
        sa.Column("suggestions", postgresql.JSONB(), nullable=False),
        sa.Column("caution", sa.String(32), nullable=True),
        sa.Column("doctor_question", sa.Text(), nullable=True),
        sa.Column("topic", postgresql.JSONB(), nullable=True),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_chat_messages_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("profile_id", "id", name=op.f("pk_chat_messages")),
    )
    op.create_index(
        op.f("ix_chat_messages_profile_id_created_at"), "chat_messages", ["profile_id", "created_at"], unique=False
    )
    op.create_table(
        "visit_plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("questions", postgresql.JSONB(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_visit_plans_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visit_plans")),
        sa.UniqueConstraint("profile_id", name=op.f("uq_visit_plans_profile_id")),
    )
    op.add_column(
        "overall_summaries", sa.Column("doctor_questions", postgresql.JSONB(), server_default="[]", nullable=False)
    )
    op.add_column("users", sa.Column("message_count", sa.Integer(), server_default="0", nullable=False))
    op.add_column("users", sa.Column("message_date", sa.Date(), nullable=True))
    op.add_column("users", sa.Column("message_day_ends_at", sa.DateTime(timezone=True), nullable=True))


def downgrade() -> None:
    op.drop_column("users", "message_day_ends_at")
    op.drop_column("users", "message_date")
    op.drop_column("users", "message_count")
    op.drop_column("overall_summaries", "doctor_questions")
    op.drop_table("visit_plans")
    op.drop_index(op.f("ix_chat_messages_profile_id_created_at"), table_name="chat_messages")
    op.drop_table("chat_messages")
