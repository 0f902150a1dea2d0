"""Add the diary"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "cycle_days",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("flow", sa.String(32), nullable=False),
        sa.Column("symptoms", postgresql.JSONB(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_cycle_days_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("profile_id", "id", name=op.f("pk_cycle_days")),
    )
    op.create_table(
        "cycle_summaries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("analysis", postgresql.JSONB(), nullable=False),
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_cycle_summaries_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cycle_summaries")),
        sa.UniqueConstraint("profile_id", name=op.f("uq_cycle_summaries_profile_id")),
    )
    op.create_table(
        "habits",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["profile_id"], ["profiles.id"], name=op.f("fk_habits_profile_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("profile_id", "id", name=op.f("pk_habits")),
    )
    op.create_table(
        "illness_episodes",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_illness_episodes_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("profile_id", "id", name=op.f("pk_illness_episodes")),
    )
    op.create_table(
        "reproductive_states",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_reproductive_states_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("profile_id", "id", name=op.f("pk_reproductive_states")),
    )
    op.create_table(
        "tracker_entries",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("v1", sa.Double(), nullable=False),
        sa.Column("v2", sa.Double(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("pulse", sa.Integer(), nullable=True),
        sa.Column("meal_context", sa.String(32), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("utc_offset_minutes", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_tracker_entries_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("profile_id", "id", name=op.f("pk_tracker_entries")),
    )
    op.create_index(
        op.f("ix_tracker_entries_profile_id_kind_recorded_at"),
        "tracker_entries",
        ["profile_id", "kind", "recorded_at"],
        unique=False,
    )
    op.create_table(
        "habit_days",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("habit_id", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["habit_id", "profile_id"],
            ["habits.id", "habits.profile_id"],
            name=op.f("fk_habit_days_habit_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_habit_days_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("profile_id", "id", name=op.f("pk_habit_days")),
    )
    op.create_index(op.f("ix_habit_days_profile_id_habit_id"), "habit_days", ["profile_id", "habit_id"], unique=False)
    op.create_table(
        "illness_entries",
        sa.Column("profile_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("episode_id", sa.Text(), nullable=False),
        sa.Column("temperature_c", sa.Double(), nullable=True),
        sa.Column("medications", postgresql.JSONB(), nullable=False),
        sa.Column("symptoms", postgresql.JSONB(), nullable=False),
        sa.Column("wellbeing", sa.Integer(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("utc_offset_minutes", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["episode_id", "profile_id"],
            ["illness_episodes.id", "illness_episodes.profile_id"],
            name=op.f("fk_illness_entries_episode_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["profile_id"], ["profiles.id"], name=op.f("fk_illness_entries_profile_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("profile_id", "id", name=op.f("pk_illness_entries")),
    )
    op.create_index(
        op.f("ix_illness_entries_profile_id_episode_id"), "illness_entries", ["profile_id", "episode_id"], unique=False
    )
    op.add_column("reports", sa.Column("selected_cycle_phase", sa.String(32), nullable=True))
    op.add_column("reports", sa.Column("illness_episode_id", sa.Text(), nullable=True))
    op.add_column("users", sa.Column("glucose_unit", sa.String(32), server_default="mmol/L", nullable=False))
    op.add_column("users", sa.Column("weight_unit", sa.String(32), server_default="kg", nullable=False))
    op.add_column("users", sa.Column("temperature_unit", sa.String(32), server_default="°C", nullable=False))


def downgrade() -> None:
    op.drop_column("users", "temperature_unit")
    op.drop_column("users", "weight_unit")
    op.drop_column("users", "glucose_unit")
    op.drop_column("reports", "illness_episode_id")
    op.drop_column("reports", "selected_cycle_phase")
    op.drop_index(op.f("ix_illness_entries_profile_id_episode_id"), table_name="illness_entries")
    op.drop_table("illness_entries")
    op.drop_index(op.f("ix_habit_days_profile_id_habit_id"), table_name="habit_days")
    op.drop_table("habit_days")
    op.drop_index(op.f("ix_tracker_entries_profile_id_kind_recorded_at"), table_name="tracker_entries")
    op.drop_table("tracker_entries")
    op.drop_table("reproductive_states")
    op.drop_table("illness_episodes")
    op.drop_table("habits")
    op.drop_table("cycle_summaries")
    op.drop_table("cycle_days")
