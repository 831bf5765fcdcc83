"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "calendars",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("working_weekdays", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_calendars")),
    )
    op.create_index(
        op.f("ix_calendars_name"),
        "calendars",
        ["name"],
        unique=True,
        postgresql_where=sa.text("name IS NOT NULL"),
    )
    op.create_table(
        "pending_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("task_name", sa.Text(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_mails")),
    )
    op.create_table(
        "request_types",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("leave", "duty", name="requestcategory", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column(
            "icon",
            sa.Enum(
                "sun",
                "clock",
                "thermometer",
                "pause-circle",
                "heart",
                "gift",
                "home",
                "book-open",
                "calendar",
                "briefcase",
                "map-pin",
                "monitor",
                "truck",
                "users",
                name="requesttypeicon",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("allows_half_day", sa.Boolean(), nullable=False),
        sa.Column("uses_balance", sa.Boolean(), nullable=False),
        sa.Column("needs_destination", sa.Boolean(), nullable=False),
        sa.Column("counts_calendar_days", sa.Boolean(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_request_types")),
        sa.UniqueConstraint("code", name=op.f("uq_request_types_code")),
    )
    op.create_table(
        "used_nonces",
        sa.Column("nonce", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("nonce", name=op.f("pk_used_nonces")),
    )
    op.create_table(
        "accrual_policies",
        sa.Column("type_id", sa.Uuid(), nullable=False),
        sa.Column("first_year", sa.Integer(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("yearly", "monthly", name="accrualmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("annual_days", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column("max_carry_over_days", sa.Numeric(precision=6, scale=2), nullable=True),
        sa.Column("carry_over_expiry_month", sa.Integer(), nullable=True),
        sa.Column("max_negative_days", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["type_id"], ["request_types.id"], name=op.f("fk_accrual_policies_type_id")
        ),
        sa.PrimaryKeyConstraint("type_id", "first_year", name=op.f("pk_accrual_policies")),
    )
    op.create_table(
        "calendar_exceptions",
        sa.Column("calendar_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "holiday",
                "half_day",
                "working_day",
                name="calendarexceptionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["calendar_id"],
            ["calendars.id"],
            name=op.f("fk_calendar_exceptions_calendar_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("calendar_id", "date", name=op.f("pk_calendar_exceptions")),
    )
    op.create_table(
        "company",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("default_calendar_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_company_single_row")),
        sa.ForeignKeyConstraint(
            ["default_calendar_id"], ["calendars.id"], name=op.f("fk_company_default_calendar_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_company")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(collation="und-x-icu"), nullable=False),
        sa.Column(
            "role",
            sa.Enum("employee", "hr", "admin", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("job_title", sa.Text(), nullable=True),
        sa.Column("department", sa.Text(), nullable=True),
        sa.Column("manager_id", sa.Uuid(), nullable=True),
        sa.Column("delegate_id", sa.Uuid(), nullable=True),
        sa.Column("pauses_notifications", sa.Boolean(), server_default="true", nullable=False),
        sa.Column("calendar_id", sa.Uuid(), nullable=True),
        sa.Column("hire_date", sa.Date(), nullable=True),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("invitation_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("credential_version", sa.Integer(), server_default="0", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("manager_id <> id", name=op.f("ck_users_not_own_manager")),
        sa.ForeignKeyConstraint(
            ["calendar_id"], ["calendars.id"], name=op.f("fk_users_calendar_id")
        ),
        sa.ForeignKeyConstraint(["delegate_id"], ["users.id"], name=op.f("fk_users_delegate_id")),
        sa.ForeignKeyConstraint(["manager_id"], ["users.id"], name=op.f("fk_users_manager_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_index(op.f("ix_users_delegate_id"), "users", ["delegate_id"], unique=False)
    op.create_index(op.f("ix_users_department"), "users", ["department"], unique=False)
    op.create_index(op.f("ix_users_display_name_id"), "users", ["display_name", "id"], unique=False)
    op.create_index(
        op.f("ix_users_email"),
        "users",
        ["email"],
        unique=True,
        postgresql_where=sa.text("email IS NOT NULL"),
    )
    op.create_index(op.f("ix_users_manager_id"), "users", ["manager_id"], unique=False)
    op.create_index(op.f("ix_users_role"), "users", ["role"], unique=False)
    op.create_table(
        "audit_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_events_actor_id")),
        sa.ForeignKeyConstraint(
            ["subject_id"], ["users.id"], name=op.f("fk_audit_events_subject_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_index(
        op.f("ix_audit_events_action_id"), "audit_events", ["action", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_events_actor_id_id"), "audit_events", ["actor_id", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_events_subject_id_id"), "audit_events", ["subject_id", "id"], unique=False
    )
    op.create_table(
        "balance_adjustments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("type_id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("days", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["type_id"], ["request_types.id"], name=op.f("fk_balance_adjustments_type_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_balance_adjustments_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_balance_adjustments")),
    )
    op.create_index(
        op.f("ix_balance_adjustments_user_id_type_id"),
        "balance_adjustments",
        ["user_id", "type_id"],
        unique=False,
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("channel", "dm", name="conversationkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.Text(collation="und-x-icu"), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("is_private", sa.Boolean(), nullable=False),
        sa.Column("is_announcement", sa.Boolean(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("dm_first_user_id", sa.Uuid(), nullable=True),
        sa.Column("dm_second_user_id", sa.Uuid(), nullable=True),
        sa.Column("creator_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("member_count", sa.Integer(), nullable=False),
        sa.Column("last_sequence_number", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(kind = 'channel') = (title IS NOT NULL)",
            name=op.f("ck_conversations_channel_has_title"),
        ),
        sa.CheckConstraint(
            "(kind = 'dm') = (dm_first_user_id IS NOT NULL)",
            name=op.f("ck_conversations_dm_has_users"),
        ),
        sa.CheckConstraint(
            "dm_first_user_id < dm_second_user_id", name=op.f("ck_conversations_dm_users_sorted")
        ),
        sa.ForeignKeyConstraint(
            ["creator_id"], ["users.id"], name=op.f("fk_conversations_creator_id")
        ),
        sa.ForeignKeyConstraint(
            ["dm_first_user_id"], ["users.id"], name=op.f("fk_conversations_dm_first_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["dm_second_user_id"], ["users.id"], name=op.f("fk_conversations_dm_second_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "dm_first_user_id",
            "dm_second_user_id",
            name=op.f("uq_conversations_dm_first_user_id_dm_second_user_id"),
        ),
    )
    op.create_index(
        op.f("ix_conversations_title"),
        "conversations",
        ["title"],
        unique=False,
        postgresql_where=sa.text("NOT is_private"),
    )
    op.create_index(
        "uq_conversations_title", "conversations", [sa.literal_column("lower(title)")], unique=True
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "active",
                "rejected",
                "revoked",
                "signed_out",
                name="devicestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("public_key_pem", sa.Text(), nullable=False),
        sa.Column("verification_code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "security_level",
            sa.Enum("hardware", "software", name="securitylevel", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revocation_delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_devices_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_created_at_id"), "devices", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_devices_status_created_at_id"),
        "devices",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_devices_user_id_status"), "devices", ["user_id", "status"], unique=False
    )
    op.create_table(
        "employee_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("type_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("leave", "duty", name="requestcategory", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("start", sa.DateTime(), nullable=False),
        sa.Column("end", sa.DateTime(), nullable=False),
        sa.Column(
            "half_day_part",
            sa.Enum("morning", "afternoon", name="daypart", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "period_start",
            sa.DateTime(),
            sa.Computed(
                "start::date + CASE half_day_part WHEN 'afternoon' THEN time '13:00' ELSE '00:00' END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "period_end",
            sa.DateTime(),
            sa.Computed(
                "\"end\"::date + CASE half_day_part WHEN 'morning' THEN time '13:00' ELSE '24:00' END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("days", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.Column("return_date", sa.Date(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("destination", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "cancelled",
                name="requeststatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_by_id", sa.Uuid(), nullable=True),
        sa.Column("cancellation_reason", sa.Text(), nullable=True),
        sa.CheckConstraint(
            '"end" >= start', name=op.f("ck_employee_requests_end_not_before_start")
        ),
        sa.ForeignKeyConstraint(
            ["cancelled_by_id"], ["users.id"], name=op.f("fk_employee_requests_cancelled_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["users.id"], name=op.f("fk_employee_requests_requester_id")
        ),
        sa.ForeignKeyConstraint(
            ["type_id"], ["request_types.id"], name=op.f("fk_employee_requests_type_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_employee_requests")),
        sa.UniqueConstraint(
            "requester_id",
            "idempotency_key",
            name=op.f("uq_employee_requests_requester_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_employee_requests_created_at_id"),
        "employee_requests",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_employee_requests_period_end_period_start"),
        "employee_requests",
        ["period_end", "period_start"],
        unique=False,
        postgresql_where=sa.text("status = 'approved'"),
    )
    op.create_index(
        op.f("ix_employee_requests_requester_id_created_at_id"),
        "employee_requests",
        ["requester_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_employee_requests_requester_id_period_end_period_start"),
        "employee_requests",
        ["requester_id", "period_end", "period_start"],
        unique=False,
        postgresql_where=sa.text("status = 'approved'"),
    )
    op.create_index(
        op.f("ix_employee_requests_status_created_at_id"),
        "employee_requests",
        ["status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "opening_carry_overs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("type_id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("days", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["type_id"], ["request_types.id"], name=op.f("fk_opening_carry_overs_type_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_opening_carry_overs_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "type_id", "year", name=op.f("pk_opening_carry_overs")),
    )
    op.create_table(
        "route_steps",
        sa.Column("type_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "manager",
                "second_manager",
                "hr",
                "admin",
                "named_user",
                name="approverrole",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("named_user_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(role = 'named_user') = (named_user_id IS NOT NULL)",
            name=op.f("ck_route_steps_named_user"),
        ),
        sa.ForeignKeyConstraint(
            ["named_user_id"], ["users.id"], name=op.f("fk_route_steps_named_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["type_id"], ["request_types.id"], name=op.f("fk_route_steps_type_id")
        ),
        sa.PrimaryKeyConstraint("type_id", "order", name=op.f("pk_route_steps")),
    )
    op.create_table(
        "user_allowances",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("type_id", sa.Uuid(), nullable=False),
        sa.Column("first_year", sa.Integer(), nullable=False),
        sa.Column("annual_days", sa.Numeric(precision=6, scale=2), nullable=True),
        sa.ForeignKeyConstraint(
            ["type_id"], ["request_types.id"], name=op.f("fk_user_allowances_type_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_allowances_user_id")),
        sa.PrimaryKeyConstraint(
            "user_id", "type_id", "first_year", name=op.f("pk_user_allowances")
        ),
    )
    op.create_table(
        "approval_steps",
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column(
            "route_role",
            sa.Enum(
                "manager",
                "second_manager",
                "hr",
                "admin",
                "named_user",
                name="approverrole",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("named_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "manager",
                "second_manager",
                "hr",
                "admin",
                "named_user",
                name="approverrole",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("candidate_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "waiting",
                "pending",
                "approved",
                "rejected",
                "skipped",
                name="stepstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("pending_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("notified_ids", postgresql.ARRAY(sa.Uuid()), server_default="{}", nullable=False),
        sa.Column("reminded_on", sa.Date(), nullable=True),
        sa.Column("approver_id", sa.Uuid(), nullable=True),
        sa.Column("on_behalf_of_id", sa.Uuid(), nullable=True),
        sa.Column("is_automatic", sa.Boolean(), nullable=False),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["approver_id"], ["users.id"], name=op.f("fk_approval_steps_approver_id")
        ),
        sa.ForeignKeyConstraint(
            ["named_user_id"], ["users.id"], name=op.f("fk_approval_steps_named_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["on_behalf_of_id"], ["users.id"], name=op.f("fk_approval_steps_on_behalf_of_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["employee_requests.id"], name=op.f("fk_approval_steps_request_id")
        ),
        sa.PrimaryKeyConstraint("request_id", "order", name=op.f("pk_approval_steps")),
    )
    op.create_index(
        op.f("ix_approval_steps_approver_id_state_decided_at_request_id"),
        "approval_steps",
        ["approver_id", "state", "decided_at", "request_id"],
        unique=False,
        postgresql_where=sa.text("NOT is_automatic"),
    )
    op.create_index(
        op.f("ix_approval_steps_candidate_ids"),
        "approval_steps",
        ["candidate_ids"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
        postgresql_where=sa.text("state IN ('waiting', 'pending')"),
    )
    op.create_index(
        op.f("ix_approval_steps_request_id"),
        "approval_steps",
        ["request_id"],
        unique=True,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_table(
        "enrollment_codes",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_enrollment_codes_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_enrollment_codes_user_id")
        ),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_enrollment_codes")),
    )
    op.create_index(
        op.f("ix_enrollment_codes_user_id"), "enrollment_codes", ["user_id"], unique=False
    )
    op.create_table(
        "memberships",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "notification_level",
            sa.Enum(
                "all", "mentions", "none", name="notificationlevel", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("last_read_sequence_number", sa.Integer(), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_memberships_conversation_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("conversation_id", "user_id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("thread_root_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("mentions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "to_tsvector('simple_unaccent'::regconfig, regexp_replace(body, '([\\u0E00-\\u0EFF\\u1000-\\u109F\\u1780-\\u17FF\\u3005\\u3040-\\u30FF\\u3400-\\u9FFF\\uAC00-\\uD7A3\\uF900-\\uFAFF\\uFF66-\\uFF9F\\U00020000-\\U0003FFFF])'::text, ' \\1 '::text, 'g'::text))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reply_count", sa.Integer(), nullable=False),
        sa.Column("last_reply_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("recent_replier_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_messages_author_id")),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_messages_conversation_id")
        ),
        sa.ForeignKeyConstraint(
            ["thread_root_id"], ["messages.id"], name=op.f("fk_messages_thread_root_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "author_id", "idempotency_key", name=op.f("uq_messages_author_id_idempotency_key")
        ),
        sa.UniqueConstraint(
            "conversation_id",
            "sequence_number",
            name=op.f("uq_messages_conversation_id_sequence_number"),
        ),
    )
    op.create_index(
        op.f("ix_messages_search_vector"),
        "messages",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(op.f("ix_messages_sent_at_id"), "messages", ["sent_at", "id"], unique=False)
    op.create_index(
        op.f("ix_messages_thread_root_id_sequence_number"),
        "messages",
        ["thread_root_id", "sequence_number"],
        unique=False,
        postgresql_where=sa.text("thread_root_id IS NOT NULL"),
    )
    op.create_index(
        "ix_messages_undeleted_top_level",
        "messages",
        ["conversation_id", "sequence_number"],
        unique=False,
        postgresql_include=["author_id"],
        postgresql_where=sa.text("thread_root_id IS NULL AND deleted_at IS NULL"),
    )
    op.create_table(
        "push_registrations",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("token", sa.Text(), nullable=True),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("auth_secret", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_push_registrations_device_id")
        ),
        sa.PrimaryKeyConstraint("device_id", name=op.f("pk_push_registrations")),
    )
    op.create_table(
        "request_days",
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "half_day_part",
            sa.Enum("morning", "afternoon", name="daypart", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("days", sa.Numeric(precision=6, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["request_id"], ["employee_requests.id"], name=op.f("fk_request_days_request_id")
        ),
        sa.PrimaryKeyConstraint("request_id", "date", name=op.f("pk_request_days")),
    )
    op.create_index(op.f("ix_request_days_date"), "request_days", ["date"], unique=False)
    op.create_table(
        "attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("image", "file", name="attachmentkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attached_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_attachments_message_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["employee_requests.id"], name=op.f("fk_attachments_request_id")
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"], ["users.id"], name=op.f("fk_attachments_uploader_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attachments")),
    )
    op.create_index(
        op.f("ix_attachments_created_at"),
        "attachments",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("attached_at IS NULL"),
    )
    op.create_index(
        op.f("ix_attachments_message_id_sort_index"),
        "attachments",
        ["message_id", "sort_index"],
        unique=False,
    )
    op.create_index(op.f("ix_attachments_request_id"), "attachments", ["request_id"], unique=False)
    op.create_table(
        "pending_notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("plaintext", sa.Text(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("device_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(plaintext, message_id) = 1", name=op.f("ck_pending_notifications_content")
        ),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_pending_notifications_message_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_notifications")),
    )
    op.create_table(
        "reactions",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("emoji", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_reactions_message_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_reactions_user_id")),
        sa.PrimaryKeyConstraint("message_id", "emoji", "user_id", name=op.f("pk_reactions")),
    )
    op.create_table(
        "thread_subscriptions",
        sa.Column("thread_root_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("last_read_sequence_number", sa.Integer(), nullable=False),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id", "user_id"],
            ["memberships.conversation_id", "memberships.user_id"],
            name=op.f("fk_thread_subscriptions_conversation_id_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["thread_root_id"], ["messages.id"], name=op.f("fk_thread_subscriptions_thread_root_id")
        ),
        sa.PrimaryKeyConstraint("thread_root_id", "user_id", name=op.f("pk_thread_subscriptions")),
    )
    op.create_index(
        op.f("ix_thread_subscriptions_conversation_id_user_id_unread_count"),
        "thread_subscriptions",
        ["conversation_id", "user_id", "unread_count"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_thread_subscriptions_conversation_id_user_id_unread_count"),
        table_name="thread_subscriptions",
    )
    op.drop_table("thread_subscriptions")
    op.drop_table("reactions")
    op.drop_table("pending_notifications")
    op.drop_index(op.f("ix_attachments_request_id"), table_name="attachments")
    op.drop_index(op.f("ix_attachments_message_id_sort_index"), table_name="attachments")
    op.drop_index(
        op.f("ix_attachments_created_at"),
        table_name="attachments",
        postgresql_where=sa.text("attached_at IS NULL"),
    )
    op.drop_table("attachments")
    op.drop_index(op.f("ix_request_days_date"), table_name="request_days")
    op.drop_table("request_days")
    op.drop_table("push_registrations")
    op.drop_index(
        "ix_messages_undeleted_top_level",
        table_name="messages",
        postgresql_include=["author_id"],
        postgresql_where=sa.text("thread_root_id IS NULL AND deleted_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_messages_thread_root_id_sequence_number"),
        table_name="messages",
        postgresql_where=sa.text("thread_root_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_messages_sent_at_id"), table_name="messages")
    op.drop_index(op.f("ix_messages_search_vector"), table_name="messages", postgresql_using="gin")
    op.drop_table("messages")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_enrollment_codes_user_id"), table_name="enrollment_codes")
    op.drop_table("enrollment_codes")
    op.drop_index(
        op.f("ix_approval_steps_request_id"),
        table_name="approval_steps",
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.drop_index(
        op.f("ix_approval_steps_candidate_ids"),
        table_name="approval_steps",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
        postgresql_where=sa.text("state IN ('waiting', 'pending')"),
    )
    op.drop_index(
        op.f("ix_approval_steps_approver_id_state_decided_at_request_id"),
        table_name="approval_steps",
        postgresql_where=sa.text("NOT is_automatic"),
    )
    op.drop_table("approval_steps")
    op.drop_table("user_allowances")
    op.drop_table("route_steps")
    op.drop_table("opening_carry_overs")
    op.drop_index(op.f("ix_employee_requests_status_created_at_id"), table_name="employee_requests")
    op.drop_index(
        op.f("ix_employee_requests_requester_id_period_end_period_start"),
        table_name="employee_requests",
        postgresql_where=sa.text("status = 'approved'"),
    )
    op.drop_index(
        op.f("ix_employee_requests_requester_id_created_at_id"), table_name="employee_requests"
    )
    op.drop_index(
        op.f("ix_employee_requests_period_end_period_start"),
        table_name="employee_requests",
        postgresql_where=sa.text("status = 'approved'"),
    )
    op.drop_index(op.f("ix_employee_requests_created_at_id"), table_name="employee_requests")
    op.drop_table("employee_requests")
    op.drop_index(op.f("ix_devices_user_id_status"), table_name="devices")
    op.drop_index(op.f("ix_devices_status_created_at_id"), table_name="devices")
    op.drop_index(op.f("ix_devices_created_at_id"), table_name="devices")
    op.drop_table("devices")
    op.drop_index("uq_conversations_title", table_name="conversations")
    op.drop_index(
        op.f("ix_conversations_title"),
        table_name="conversations",
        postgresql_where=sa.text("NOT is_private"),
    )
    op.drop_table("conversations")
    op.drop_index(op.f("ix_balance_adjustments_user_id_type_id"), table_name="balance_adjustments")
    op.drop_table("balance_adjustments")
    op.drop_index(op.f("ix_audit_events_subject_id_id"), table_name="audit_events")
    op.drop_index(op.f("ix_audit_events_actor_id_id"), table_name="audit_events")
    op.drop_index(op.f("ix_audit_events_action_id"), table_name="audit_events")
    op.drop_table("audit_events")
    op.drop_index(op.f("ix_users_role"), table_name="users")
    op.drop_index(op.f("ix_users_manager_id"), table_name="users")
    op.drop_index(
        op.f("ix_users_email"), table_name="users", postgresql_where=sa.text("email IS NOT NULL")
    )
    op.drop_index(op.f("ix_users_display_name_id"), table_name="users")
    op.drop_index(op.f("ix_users_department"), table_name="users")
    op.drop_index(op.f("ix_users_delegate_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("company")
    op.drop_table("calendar_exceptions")
    op.drop_table("accrual_policies")
    op.drop_table("used_nonces")
    op.drop_table("request_types")
    op.drop_table("pending_mails")
    op.drop_index(
        op.f("ix_calendars_name"),
        table_name="calendars",
        postgresql_where=sa.text("name IS NOT NULL"),
    )
    op.drop_table("calendars")
