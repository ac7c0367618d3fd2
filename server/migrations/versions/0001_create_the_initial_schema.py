"""Create the initial schema"""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(length=80), nullable=False),
        sa.Column("password_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("display_name <> ''", name=op.f("ck_account_display_name_not_empty")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account")),
        sa.UniqueConstraint("email", name=op.f("uq_account_email")),
    )
    op.create_table(
        "email_verification",
        sa.Column("token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_email_verification")),
    )
    op.create_table(
        "job_run",
        sa.Column("job_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("job_name", name=op.f("pk_job_run")),
    )
    op.create_table(
        "organisation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(length=80), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "school",
                "company",
                "family",
                name="organisation_type",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("timezone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("invite_code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("retention_months", sa.Integer(), nullable=False),
        sa.Column("block_checks_revision", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "invite_code ~ '^[A-Z2-9]{8}$'",
            name=op.f("ck_organisation_invite_code_format"),
        ),
        sa.CheckConstraint("name <> ''", name=op.f("ck_organisation_name_not_empty")),
        sa.CheckConstraint(
            "retention_months BETWEEN 1 AND 120",
            name=op.f("ck_organisation_retention_months_range"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisation")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_organisation_invite_code")),
    )
    op.create_table(
        "rate_limit_counter",
        sa.Column("subject_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("limit_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("subject_hash", "limit_name", name=op.f("pk_rate_limit_counter")),
    )
    op.create_table(
        "sign_in_code",
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_code")),
    )
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "previous_refresh_token_hash",
            sqlmodel.sql.sqltypes.AutoString(),
            nullable=True,
        ),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["account.id"],
            name=op.f("fk_auth_session_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_session")),
        sa.UniqueConstraint(
            "previous_refresh_token_hash",
            name=op.f("uq_auth_session_previous_refresh_token_hash"),
        ),
        sa.UniqueConstraint("refresh_token_hash", name=op.f("uq_auth_session_refresh_token_hash")),
    )
    op.create_index(
        op.f("ix_auth_session_account_id"), "auth_session", ["account_id"], unique=False
    )
    op.create_table(
        "authorization_code",
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("code_challenge", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("redirect_uri", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["account.id"],
            name=op.f("fk_authorization_code_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_authorization_code")),
    )
    op.create_table(
        "block",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("label", sqlmodel.sql.sqltypes.AutoString(length=40), nullable=False),
        sa.Column("tag_uid", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("secret", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "retired",
                name="block_status",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("default_lock_minutes", sa.Integer(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("label <> ''", name=op.f("ck_block_label_not_empty")),
        sa.CheckConstraint(
            "default_lock_minutes BETWEEN 5 AND 720",
            name=op.f("ck_block_default_lock_minutes_range"),
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_block_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_block")),
    )
    op.create_index(op.f("ix_block_organisation_id"), "block", ["organisation_id"], unique=False)
    op.create_table(
        "member",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(length=80), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "member",
                "staff",
                "admin",
                name="member_role",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("exempt_package_limit", sa.Integer(), nullable=False),
        sa.Column("joined_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("removed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.CheckConstraint(
            "exempt_package_limit BETWEEN 0 AND 3",
            name=op.f("ck_member_exempt_package_limit_range"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["account.id"],
            name=op.f("fk_member_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_member_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member")),
        sa.UniqueConstraint(
            "account_id",
            "organisation_id",
            name=op.f("uq_member_account_id_organisation_id"),
        ),
        sa.UniqueConstraint(
            "organisation_id", "email", name=op.f("uq_member_organisation_id_email")
        ),
    )
    op.create_index(
        "uq_member_active_account_id",
        "member",
        ["account_id"],
        unique=True,
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.create_table(
        "roster",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(length=40), nullable=False),
        sa.CheckConstraint("name <> ''", name=op.f("ck_roster_name_not_empty")),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_roster_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_roster")),
    )
    op.create_index(
        "uq_roster_name",
        "roster",
        ["organisation_id", sa.literal_column("lower(name)")],
        unique=True,
    )
    op.create_table(
        "unsupported_phone",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_unsupported_phone_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unsupported_phone")),
        sa.UniqueConstraint(
            "organisation_id",
            "email",
            name=op.f("uq_unsupported_phone_organisation_id_email"),
        ),
    )
    op.create_table(
        "audit_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "lock_released",
                "all_locks_released",
                "member_removed",
                "member_restored",
                "role_changed",
                "exempt_package_limit_changed",
                "block_retired",
                "block_secret_rotated",
                "rosters_imported",
                "sessions_exported",
                "member_totals_exported",
                name="audit_action",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("target_member_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"],
            ["member.id"],
            name=op.f("fk_audit_entry_actor_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_audit_entry_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["target_member_id"],
            ["member.id"],
            name=op.f("fk_audit_entry_target_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entry")),
    )
    op.create_index(op.f("ix_audit_entry_actor_id"), "audit_entry", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_audit_entry_organisation_id_created_at"),
        "audit_entry",
        ["organisation_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entry_target_member_id"),
        "audit_entry",
        ["target_member_id"],
        unique=False,
    )
    op.create_table(
        "bulk_release",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("block_id", sa.Uuid(), nullable=True),
        sa.Column("roster_id", sa.Uuid(), nullable=True),
        sa.Column("issued_by", sa.Uuid(), nullable=True),
        sa.Column("issued_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["block_id"],
            ["block.id"],
            name=op.f("fk_bulk_release_block_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["issued_by"],
            ["member.id"],
            name=op.f("fk_bulk_release_issued_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_bulk_release_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bulk_release")),
    )
    op.create_index(op.f("ix_bulk_release_issued_by"), "bulk_release", ["issued_by"], unique=False)
    op.create_index(
        op.f("ix_bulk_release_organisation_id_issued_at"),
        "bulk_release",
        ["organisation_id", "issued_at"],
        unique=False,
    )
    op.create_table(
        "deletion_request",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("organisation_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "received",
                "done",
                name="deletion_status",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("requested_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("completed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.CheckConstraint(
            "(status = 'done') = (completed_at IS NOT NULL)",
            name=op.f("ck_deletion_request_done_has_time"),
        ),
        sa.CheckConstraint(
            "status <> 'done' OR (account_id IS NULL AND member_id IS NULL)",
            name=op.f("ck_deletion_request_done_is_anonymous"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["account.id"],
            name=op.f("fk_deletion_request_account_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["member.id"],
            name=op.f("fk_deletion_request_member_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_deletion_request_organisation_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_request")),
        sa.UniqueConstraint("account_id", name=op.f("uq_deletion_request_account_id")),
    )
    op.create_index(
        op.f("ix_deletion_request_member_id"),
        "deletion_request",
        ["member_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_deletion_request_organisation_id"),
        "deletion_request",
        ["organisation_id"],
        unique=False,
    )
    op.create_table(
        "device",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("has_nfc", sa.Boolean(), nullable=False),
        sa.Column(
            "platform_version",
            sqlmodel.sql.sqltypes.AutoString(length=40),
            nullable=False,
        ),
        sa.Column("token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("last_seen_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["member.id"],
            name=op.f("fk_device_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", "member_id", name=op.f("pk_device")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_device_token_hash")),
    )
    op.create_index(op.f("ix_device_member_id"), "device", ["member_id"], unique=False)
    op.create_table(
        "roster_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("roster_id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(length=80), nullable=True),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_roster_entry_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["roster_id"],
            ["roster.id"],
            name=op.f("fk_roster_entry_roster_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_roster_entry")),
        sa.UniqueConstraint("roster_id", "email", name=op.f("uq_roster_entry_roster_id_email")),
    )
    op.create_index(
        op.f("ix_roster_entry_email_organisation_id"),
        "roster_entry",
        ["email", "organisation_id"],
        unique=False,
    )
    op.create_table(
        "roster_staff",
        sa.Column("roster_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["member.id"],
            name=op.f("fk_roster_staff_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["roster_id"],
            ["roster.id"],
            name=op.f("fk_roster_staff_roster_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("roster_id", "member_id", name=op.f("pk_roster_staff")),
    )
    op.create_index(op.f("ix_roster_staff_member_id"), "roster_staff", ["member_id"], unique=False)
    op.create_table(
        "schedule",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("block_id", sa.Uuid(), nullable=False),
        sa.Column("weekdays", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("end_time", sa.Time(), nullable=False),
        sa.CheckConstraint(
            "cardinality(weekdays) BETWEEN 1 AND 7 AND weekdays <@ '{1,2,3,4,5,6,7}'",
            name=op.f("ck_schedule_weekdays_range"),
        ),
        sa.CheckConstraint(
            "end_time - start_time <= interval '12 hours'",
            name=op.f("ck_schedule_max_duration"),
        ),
        sa.CheckConstraint("end_time > start_time", name=op.f("ck_schedule_end_after_start")),
        sa.ForeignKeyConstraint(
            ["block_id"],
            ["block.id"],
            name=op.f("fk_schedule_block_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_schedule_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedule")),
    )
    op.create_index(op.f("ix_schedule_block_id"), "schedule", ["block_id"], unique=False)
    op.create_index(
        op.f("ix_schedule_organisation_id"),
        "schedule",
        ["organisation_id"],
        unique=False,
    )
    op.create_table(
        "lock_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("block_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("scheduled_end_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("hard_end_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("ended_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "tap",
                "schedule",
                "timeout",
                "remote",
                name="end_reason",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("is_end_estimated", sa.Boolean(), nullable=False),
        sa.Column("reported_active_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "start_method",
            sa.Enum(
                "nfc",
                "qr",
                name="start_method",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "end_method",
            sa.Enum(
                "nfc",
                "qr",
                name="end_method",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("interrupted", sa.Boolean(), nullable=False),
        sa.Column("clock_changed", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "hard_end_at = started_at + interval '12 hours'",
            name=op.f("ck_lock_session_hard_end"),
        ),
        sa.CheckConstraint(
            "(ended_at IS NULL) = (end_reason IS NULL)",
            name=op.f("ck_lock_session_end_has_reason"),
        ),
        sa.CheckConstraint(
            "ended_at BETWEEN started_at AND hard_end_at",
            name=op.f("ck_lock_session_end_within_limits"),
        ),
        sa.CheckConstraint(
            "ended_at IS NOT NULL OR NOT is_end_estimated",
            name=op.f("ck_lock_session_estimate_has_end"),
        ),
        sa.CheckConstraint(
            "scheduled_end_at >= started_at",
            name=op.f("ck_lock_session_scheduled_end_not_before_start"),
        ),
        sa.ForeignKeyConstraint(
            ["block_id"],
            ["block.id"],
            name=op.f("fk_lock_session_block_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["device_id", "member_id"],
            ["device.id", "device.member_id"],
            name=op.f("fk_lock_session_device_id_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["organisation_id"],
            ["organisation.id"],
            name=op.f("fk_lock_session_organisation_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_lock_session")),
    )
    op.create_index(
        "ix_lock_session_active",
        "lock_session",
        ["organisation_id", "member_id"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        op.f("ix_lock_session_block_id_started_at"),
        "lock_session",
        ["block_id", "started_at"],
        unique=False,
        postgresql_include=["device_id", "ended_at"],
    )
    op.create_index(
        op.f("ix_lock_session_member_id_started_at"),
        "lock_session",
        ["member_id", "started_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_lock_session_organisation_id_started_at"),
        "lock_session",
        ["organisation_id", "started_at"],
        unique=False,
        postgresql_include=["device_id", "ended_at"],
    )
    op.create_table(
        "release_command",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lock_session_id", sa.Uuid(), nullable=False),
        sa.Column("bulk_release_id", sa.Uuid(), nullable=True),
        sa.Column("issued_by", sa.Uuid(), nullable=True),
        sa.Column("issued_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("delivered_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["bulk_release_id"],
            ["bulk_release.id"],
            name=op.f("fk_release_command_bulk_release_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["issued_by"],
            ["member.id"],
            name=op.f("fk_release_command_issued_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["lock_session_id"],
            ["lock_session.id"],
            name=op.f("fk_release_command_lock_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_release_command")),
        sa.UniqueConstraint(
            "lock_session_id",
            "bulk_release_id",
            name=op.f("uq_release_command_lock_session_id_bulk_release_id"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(
        op.f("ix_release_command_bulk_release_id"),
        "release_command",
        ["bulk_release_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_release_command_issued_by"),
        "release_command",
        ["issued_by"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_release_command_issued_by"), table_name="release_command")
    op.drop_index(op.f("ix_release_command_bulk_release_id"), table_name="release_command")
    op.drop_table("release_command")
    op.drop_index(
        op.f("ix_lock_session_organisation_id_started_at"),
        table_name="lock_session",
        postgresql_include=["device_id", "ended_at"],
    )
    op.drop_index(op.f("ix_lock_session_member_id_started_at"), table_name="lock_session")
    op.drop_index(
        op.f("ix_lock_session_block_id_started_at"),
        table_name="lock_session",
        postgresql_include=["device_id", "ended_at"],
    )
    op.drop_index(
        "ix_lock_session_active",
        table_name="lock_session",
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.drop_table("lock_session")
    op.drop_index(op.f("ix_schedule_organisation_id"), table_name="schedule")
    op.drop_index(op.f("ix_schedule_block_id"), table_name="schedule")
    op.drop_table("schedule")
    op.drop_index(op.f("ix_roster_staff_member_id"), table_name="roster_staff")
    op.drop_table("roster_staff")
    op.drop_index(op.f("ix_roster_entry_email_organisation_id"), table_name="roster_entry")
    op.drop_table("roster_entry")
    op.drop_index(op.f("ix_device_member_id"), table_name="device")
    op.drop_table("device")
    op.drop_index(op.f("ix_deletion_request_organisation_id"), table_name="deletion_request")
    op.drop_index(op.f("ix_deletion_request_member_id"), table_name="deletion_request")
    op.drop_table("deletion_request")
    op.drop_index(op.f("ix_bulk_release_organisation_id_issued_at"), table_name="bulk_release")
    op.drop_index(op.f("ix_bulk_release_issued_by"), table_name="bulk_release")
    op.drop_table("bulk_release")
    op.drop_index(op.f("ix_audit_entry_target_member_id"), table_name="audit_entry")
    op.drop_index(op.f("ix_audit_entry_organisation_id_created_at"), table_name="audit_entry")
    op.drop_index(op.f("ix_audit_entry_actor_id"), table_name="audit_entry")
    op.drop_table("audit_entry")
    op.drop_table("unsupported_phone")
    op.drop_index("uq_roster_name", table_name="roster")
    op.drop_table("roster")
    op.drop_index(
        "uq_member_active_account_id",
        table_name="member",
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.drop_table("member")
    op.drop_index(op.f("ix_block_organisation_id"), table_name="block")
    op.drop_table("block")
    op.drop_table("authorization_code")
    op.drop_index(op.f("ix_auth_session_account_id"), table_name="auth_session")
    op.drop_table("auth_session")
    op.drop_table("sign_in_code")
    op.drop_table("rate_limit_counter")
    op.drop_table("organisation")
    op.drop_table("job_run")
    op.drop_table("email_verification")
    op.drop_table("account")
