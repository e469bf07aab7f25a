"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "organisations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("invite_code", sa.String(), nullable=False),
        sa.Column("languages", postgresql.ARRAY(sa.String(length=20)), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisations")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_organisations_invite_code")),
    )
    op.create_table(
        "rate_limits",
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limits")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.String(), nullable=False),
        sa.Column("language", sa.String(length=20), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_table(
        "checklists",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("area", sa.String(), nullable=False),
        sa.Column("intensity", sa.String(length=20), nullable=False),
        sa.Column("question_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("status", sa.String(length=20), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("qr_token", sa.String(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_checklists_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_checklists")),
        sa.UniqueConstraint("qr_token", name=op.f("uq_checklists_qr_token")),
    )
    op.create_index(op.f("ix_checklists_org_id"), "checklists", ["org_id"], unique=False)
    op.create_table(
        "credentials",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_credentials_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_credentials")),
        sa.UniqueConstraint("email", name=op.f("uq_credentials_email")),
    )
    op.create_table(
        "members",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.String(length=20), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("demoted", sa.Boolean(), nullable=False),
        sa.Column("defect_mail_preference", sa.String(length=20), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_members_org_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_members_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_members")),
    )
    op.create_index(op.f("ix_members_org_id"), "members", ["org_id"], unique=False)
    op.create_table(
        "questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.String(), nullable=False),
        sa.Column("texts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("mandatory", sa.Boolean(), nullable=False),
        sa.Column("ok_answer", sa.String(length=20), nullable=False),
        sa.Column("on_not_ok", sa.String(length=20), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("starter_key", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_questions_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_questions")),
        sa.UniqueConstraint("org_id", "starter_key", name=op.f("uq_questions_org_id_starter_key")),
    )
    op.create_table(
        "checklist_snapshots",
        sa.Column("checklist_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("area", sa.String(), nullable=False),
        sa.Column("intensity", sa.String(length=20), nullable=False),
        sa.Column("languages", postgresql.ARRAY(sa.String(length=20)), nullable=False),
        sa.Column("questions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["checklist_id"], ["checklists.id"], name=op.f("fk_checklist_snapshots_checklist_id")
        ),
        sa.PrimaryKeyConstraint("checklist_id", "version", name=op.f("pk_checklist_snapshots")),
    )
    op.create_table(
        "reset_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("issued_by_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["issued_by_id"], ["users.id"], name=op.f("fk_reset_codes_issued_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["credentials.user_id"],
            name=op.f("fk_reset_codes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "code_hash", name=op.f("pk_reset_codes")),
    )
    op.create_table(
        "tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["credentials.user_id"], name=op.f("fk_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tokens")),
    )
    op.create_index(op.f("ix_tokens_user_id"), "tokens", ["user_id"], unique=False)
    op.create_table(
        "trucks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("fleet_number", sa.String(), nullable=False),
        sa.Column("model", sa.String(), nullable=False),
        sa.Column("nfc_module_id", sa.String(), nullable=False),
        sa.Column("checklist_id", sa.Uuid(), nullable=True),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["checklist_id"], ["checklists.id"], name=op.f("fk_trucks_checklist_id")
        ),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_trucks_org_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trucks")),
        sa.UniqueConstraint("org_id", "id", name=op.f("uq_trucks_org_id_id")),
    )
    op.create_index(op.f("ix_trucks_checklist_id"), "trucks", ["checklist_id"], unique=False)
    op.create_index(
        "uq_trucks_fleet_number",
        "trucks",
        ["org_id", sa.literal_column("lower(fleet_number)")],
        unique=True,
        postgresql_where=sa.text("NOT deleted"),
    )
    op.create_index(
        "uq_trucks_nfc_module_id",
        "trucks",
        ["org_id", "nfc_module_id"],
        unique=True,
        postgresql_where=sa.text("NOT deleted"),
    )
    op.create_table(
        "check_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("truck_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("sent_by_id", sa.Uuid(), nullable=True),
        sa.Column("checklist_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("language", sa.String(length=20), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("state", sa.String(length=20), nullable=False),
        sa.Column("unlock_confirmed", sa.Boolean(), nullable=False),
        sa.Column("answer_count", sa.Integer(), nullable=False),
        sa.Column("defect_count", sa.Integer(), nullable=False),
        sa.Column("photo_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["checklist_id", "version"],
            ["checklist_snapshots.checklist_id", "checklist_snapshots.version"],
            name=op.f("fk_check_sessions_checklist_id_version"),
        ),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["users.id"], name=op.f("fk_check_sessions_driver_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id", "truck_id"],
            ["trucks.org_id", "trucks.id"],
            name=op.f("fk_check_sessions_org_id_truck_id"),
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_check_sessions_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["sent_by_id"], ["users.id"], name=op.f("fk_check_sessions_sent_by_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_check_sessions")),
    )
    op.create_index(
        op.f("ix_check_sessions_driver_id_finished_at_id"),
        "check_sessions",
        ["driver_id", "finished_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_check_sessions_driver_id_state_finished_at_id"),
        "check_sessions",
        ["driver_id", "state", "finished_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_check_sessions_truck_id_driver_id_finished_at_id"),
        "check_sessions",
        ["truck_id", "driver_id", "finished_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_check_sessions_truck_id_driver_id_state_finished_at_id"),
        "check_sessions",
        ["truck_id", "driver_id", "state", "finished_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_check_sessions_org_id_finished_at_id"),
        "check_sessions",
        ["org_id", "finished_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_check_sessions_org_id_state_finished_at_id"),
        "check_sessions",
        ["org_id", "state", "finished_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_check_sessions_truck_id_finished_at_id"),
        "check_sessions",
        ["truck_id", "finished_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_check_sessions_truck_id_state_finished_at_id"),
        "check_sessions",
        ["truck_id", "state", "finished_at", "id"],
        unique=False,
    )
    op.create_table(
        "answers",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("value", sa.String(length=20), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["session_id"], ["check_sessions.id"], name=op.f("fk_answers_session_id")
        ),
        sa.PrimaryKeyConstraint("session_id", "question_id", name=op.f("pk_answers")),
    )
    op.create_table(
        "defect_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("storage_key", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["session_id"], ["check_sessions.id"], name=op.f("fk_defect_photos_session_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_defect_photos")),
    )
    op.create_index(
        op.f("ix_defect_photos_session_id"), "defect_photos", ["session_id"], unique=False
    )
    op.create_table(
        "defect_mail_outbox",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["defect_photos.id"], name=op.f("fk_defect_mail_outbox_photo_id")
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"], ["users.id"], name=op.f("fk_defect_mail_outbox_recipient_id")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"], ["check_sessions.id"], name=op.f("fk_defect_mail_outbox_session_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_defect_mail_outbox")),
    )
    op.create_index(
        op.f("ix_defect_mail_outbox_due_at"), "defect_mail_outbox", ["due_at"], unique=False
    )
    op.create_index(
        op.f("ix_defect_mail_outbox_session_id_recipient_id"),
        "defect_mail_outbox",
        ["session_id", "recipient_id"],
        unique=False,
    )
    op.create_table(
        "defects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("truck_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column("category", sa.String(), nullable=False),
        sa.Column("texts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("locks_out", sa.Boolean(), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_by_id", sa.Uuid(), nullable=True),
        sa.Column("resolved_note", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(["driver_id"], ["users.id"], name=op.f("fk_defects_driver_id")),
        sa.ForeignKeyConstraint(["org_id"], ["organisations.id"], name=op.f("fk_defects_org_id")),
        sa.ForeignKeyConstraint(
            ["resolved_by_id"], ["users.id"], name=op.f("fk_defects_resolved_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["session_id", "question_id"],
            ["answers.session_id", "answers.question_id"],
            name=op.f("fk_defects_session_id_question_id"),
        ),
        sa.ForeignKeyConstraint(["truck_id"], ["trucks.id"], name=op.f("fk_defects_truck_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_defects")),
        sa.UniqueConstraint(
            "session_id", "question_id", name=op.f("uq_defects_session_id_question_id")
        ),
    )
    op.create_index(
        op.f("ix_defects_org_id_locks_out_reported_at_id"),
        "defects",
        ["org_id", "locks_out", "reported_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(
        op.f("ix_defects_org_id_resolved_at_id"),
        "defects",
        ["org_id", "resolved_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_defects_truck_id_question_id"),
        "defects",
        ["truck_id", "question_id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(
        op.f("ix_defects_truck_id_resolved_at_id"),
        "defects",
        ["truck_id", "resolved_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_defects_truck_id_resolved_at_id"),
        table_name="defects",
        postgresql_where=sa.text("resolved_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_defects_truck_id_question_id"),
        table_name="defects",
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_defects_org_id_resolved_at_id"),
        table_name="defects",
        postgresql_where=sa.text("resolved_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_defects_org_id_locks_out_reported_at_id"),
        table_name="defects",
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.drop_table("defects")
    op.drop_index(
        op.f("ix_defect_mail_outbox_session_id_recipient_id"), table_name="defect_mail_outbox"
    )
    op.drop_index(op.f("ix_defect_mail_outbox_due_at"), table_name="defect_mail_outbox")
    op.drop_table("defect_mail_outbox")
    op.drop_index(op.f("ix_defect_photos_session_id"), table_name="defect_photos")
    op.drop_table("defect_photos")
    op.drop_table("answers")
    op.drop_index(
        op.f("ix_check_sessions_truck_id_state_finished_at_id"), table_name="check_sessions"
    )
    op.drop_index(op.f("ix_check_sessions_truck_id_finished_at_id"), table_name="check_sessions")
    op.drop_index(
        op.f("ix_check_sessions_org_id_state_finished_at_id"), table_name="check_sessions"
    )
    op.drop_index(op.f("ix_check_sessions_org_id_finished_at_id"), table_name="check_sessions")
    op.drop_index(
        op.f("ix_check_sessions_truck_id_driver_id_state_finished_at_id"),
        table_name="check_sessions",
    )
    op.drop_index(
        op.f("ix_check_sessions_truck_id_driver_id_finished_at_id"), table_name="check_sessions"
    )
    op.drop_index(
        op.f("ix_check_sessions_driver_id_state_finished_at_id"), table_name="check_sessions"
    )
    op.drop_index(op.f("ix_check_sessions_driver_id_finished_at_id"), table_name="check_sessions")
    op.drop_table("check_sessions")
    op.drop_index(
        "uq_trucks_nfc_module_id", table_name="trucks", postgresql_where=sa.text("NOT deleted")
    )
    op.drop_index(
        "uq_trucks_fleet_number", table_name="trucks", postgresql_where=sa.text("NOT deleted")
    )
    op.drop_index(op.f("ix_trucks_checklist_id"), table_name="trucks")
    op.drop_table("trucks")
    op.drop_index(op.f("ix_tokens_user_id"), table_name="tokens")
    op.drop_table("tokens")
    op.drop_table("reset_codes")
    op.drop_table("checklist_snapshots")
    op.drop_table("questions")
    op.drop_index(op.f("ix_members_org_id"), table_name="members")
    op.drop_table("members")
    op.drop_table("credentials")
    op.drop_index(op.f("ix_checklists_org_id"), table_name="checklists")
    op.drop_table("checklists")
    op.drop_table("users")
    op.drop_table("rate_limits")
    op.drop_table("organisations")
