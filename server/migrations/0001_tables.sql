CREATE TABLE "profiles" (
	"userId" text NOT NULL,
	"id" text NOT NULL,
	"bucket" text NOT NULL,
	"seq" bigint NOT NULL,
	"displayName" text NOT NULL,
	"birthDate" date NOT NULL,
	"locale" text NOT NULL,
	"timeZone" text NOT NULL,
	"region" text NOT NULL,
	"currency" text NOT NULL,
	"premiumUntil" bigint,
	CONSTRAINT "profiles_userId_id_pk" PRIMARY KEY("userId","id")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"subjectHash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expiresAt" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"userId" text PRIMARY KEY NOT NULL,
	"codeHash" text NOT NULL,
	"expiresAt" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"tokenHash" text PRIMARY KEY NOT NULL,
	"userId" text NOT NULL,
	"expiresAt" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"passwordHash" text NOT NULL,
	"createdAt" bigint NOT NULL,
	"deletionRequestedAt" bigint,
	"changeSeq" bigint DEFAULT 0 NOT NULL,
	"oldestCursor" bigint DEFAULT 0 NOT NULL,
	"rowCount" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sample_banks" (
	"userId" text NOT NULL,
	"id" text NOT NULL,
	"currency" text NOT NULL,
	"seq" integer DEFAULT 0 NOT NULL,
	"historyThrough" date,
	"pageSize" integer DEFAULT 1000 NOT NULL,
	"closedAccounts" json DEFAULT '[]'::json NOT NULL,
	"answers" json DEFAULT '[]'::json NOT NULL,
	"failsNextRemoval" boolean DEFAULT false NOT NULL,
	CONSTRAINT "sample_banks_userId_id_pk" PRIMARY KEY("userId","id")
);
--> statement-breakpoint
ALTER TABLE "sample_banks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sample_links" (
	"tokenHash" text PRIMARY KEY NOT NULL,
	"userId" text NOT NULL,
	"bankId" text NOT NULL,
	"needsLogin" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sample_links" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sample_rows" (
	"userId" text NOT NULL,
	"bankId" text NOT NULL,
	"account" text NOT NULL,
	"id" text NOT NULL,
	"seq" integer NOT NULL,
	"amountCents" bigint NOT NULL,
	"step" json,
	CONSTRAINT "sample_rows_userId_bankId_account_id_pk" PRIMARY KEY("userId","bankId","account","id")
);
--> statement-breakpoint
ALTER TABLE "sample_rows" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bank_accounts" (
	"userId" text NOT NULL,
	"id" text NOT NULL,
	"bucket" text NOT NULL,
	"seq" bigint NOT NULL,
	"linkId" text,
	"providerId" text NOT NULL,
	"institutionId" text NOT NULL,
	"institutionName" text NOT NULL,
	"name" text NOT NULL,
	"mask" text NOT NULL,
	"type" text NOT NULL,
	"balanceCents" bigint NOT NULL,
	"currency" text NOT NULL,
	"isClosed" boolean NOT NULL,
	CONSTRAINT "bank_accounts_userId_id_pk" PRIMARY KEY("userId","id")
);
--> statement-breakpoint
ALTER TABLE "bank_accounts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bank_connections" (
	"userId" text NOT NULL,
	"id" text NOT NULL,
	"sealedToken" text NOT NULL,
	"cursor" text,
	"version" integer DEFAULT 0 NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"notBefore" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "bank_connections_userId_id_pk" PRIMARY KEY("userId","id")
);
--> statement-breakpoint
ALTER TABLE "bank_connections" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bank_links" (
	"userId" text NOT NULL,
	"id" text NOT NULL,
	"bucket" text NOT NULL,
	"seq" bigint NOT NULL,
	"institutionId" text NOT NULL,
	"institutionName" text NOT NULL,
	"status" text NOT NULL,
	"lastSync" bigint,
	"fetchedRows" integer NOT NULL,
	"isSample" boolean NOT NULL,
	CONSTRAINT "bank_links_userId_id_pk" PRIMARY KEY("userId","id")
);
--> statement-breakpoint
ALTER TABLE "bank_links" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "merchant_rules" (
	"userId" text NOT NULL,
	"id" text NOT NULL,
	"bucket" text NOT NULL,
	"seq" bigint NOT NULL,
	"categoryId" text NOT NULL,
	CONSTRAINT "merchant_rules_userId_id_pk" PRIMARY KEY("userId","id")
);
--> statement-breakpoint
ALTER TABLE "merchant_rules" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "withdrawn_bank_rows" (
	"userId" text PRIMARY KEY NOT NULL,
	"rows" json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "withdrawn_bank_rows" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" text PRIMARY KEY NOT NULL,
	"userId" text NOT NULL,
	"receipt" text NOT NULL,
	"planId" text NOT NULL,
	"paidUntil" bigint NOT NULL,
	"endedAt" bigint
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invite_codes" (
	"codeHash" text PRIMARY KEY NOT NULL,
	"companyId" text NOT NULL,
	"role" text NOT NULL,
	"createdBy" text NOT NULL,
	"expiresAt" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"userId" text NOT NULL,
	"id" text NOT NULL,
	"bucket" text NOT NULL,
	"seq" bigint NOT NULL,
	"companyId" text NOT NULL,
	"companyName" text NOT NULL,
	"role" text NOT NULL,
	"joinedAt" bigint NOT NULL,
	CONSTRAINT "memberships_userId_id_pk" PRIMARY KEY("userId","id")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"kind" text NOT NULL,
	"key" text NOT NULL,
	"userId" text,
	"dueAt" bigint NOT NULL,
	"failures" integer DEFAULT 0 NOT NULL,
	"claim" text,
	CONSTRAINT "jobs_kind_key_pk" PRIMARY KEY("kind","key")
);
--> statement-breakpoint
CREATE TABLE "bill_instances" (
	"userId" text NOT NULL,
	"id" text NOT NULL,
	"bucket" text NOT NULL,
	"seq" bigint NOT NULL,
	"billId" text NOT NULL,
	"month" text NOT NULL,
	"dueDate" date NOT NULL,
	"name" text NOT NULL,
	"amountCents" bigint NOT NULL,
	"currency" text NOT NULL,
	"status" text NOT NULL,
	"transactionId" text,
	"transactionDate" date,
	CONSTRAINT "bill_instances_userId_id_pk" PRIMARY KEY("userId","id")
);
--> statement-breakpoint
ALTER TABLE "bill_instances" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bills" (
	"userId" text NOT NULL,
	"id" text NOT NULL,
	"bucket" text NOT NULL,
	"seq" bigint NOT NULL,
	"name" text NOT NULL,
	"amountCents" bigint NOT NULL,
	"currency" text NOT NULL,
	"firstDueDate" date NOT NULL,
	"dueDay" integer NOT NULL,
	"repeat" text NOT NULL,
	"reminderDays" integer NOT NULL,
	"categoryId" text NOT NULL,
	"openFrom" text NOT NULL,
	CONSTRAINT "bills_userId_id_pk" PRIMARY KEY("userId","id")
);
--> statement-breakpoint
ALTER TABLE "bills" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "categories" (
	"userId" text NOT NULL,
	"id" text NOT NULL,
	"bucket" text NOT NULL,
	"seq" bigint NOT NULL,
	"name" text,
	"parentId" text,
	"kind" text NOT NULL,
	CONSTRAINT "categories_userId_id_pk" PRIMARY KEY("userId","id")
);
--> statement-breakpoint
ALTER TABLE "categories" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "transactions" (
	"userId" text NOT NULL,
	"id" text NOT NULL,
	"bucket" text NOT NULL,
	"seq" bigint NOT NULL,
	"type" text NOT NULL,
	"amountCents" bigint NOT NULL,
	"currency" text NOT NULL,
	"date" date NOT NULL,
	"categoryId" text,
	"note" text NOT NULL,
	"accountId" text,
	"billInstanceId" text,
	"bank" json,
	"mergedWith" json,
	"keptApart" boolean NOT NULL,
	"providerId" text GENERATED ALWAYS AS (bank ->> 'providerId') STORED,
	CONSTRAINT "transactions_userId_id_pk" PRIMARY KEY("userId","id")
);
--> statement-breakpoint
ALTER TABLE "transactions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "mentions" (
	"userId" text NOT NULL,
	"recipientId" text NOT NULL,
	"notificationId" text NOT NULL,
	CONSTRAINT "mentions_recipientId_notificationId_pk" PRIMARY KEY("recipientId","notificationId")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"userId" text NOT NULL,
	"id" text NOT NULL,
	"bucket" text NOT NULL,
	"seq" bigint NOT NULL,
	"kind" text NOT NULL,
	"refId" text NOT NULL,
	"event" text NOT NULL,
	"companyName" text NOT NULL,
	"memberName" text,
	"slot" jsonb,
	"cancelledCount" integer NOT NULL,
	"sentAt" bigint NOT NULL,
	"shown" boolean NOT NULL,
	CONSTRAINT "notifications_userId_id_pk" PRIMARY KEY("userId","id")
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"sessionHash" text PRIMARY KEY NOT NULL,
	"token" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"userId" text NOT NULL,
	"id" text NOT NULL,
	"bucket" text NOT NULL,
	"seq" bigint NOT NULL,
	"address" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	CONSTRAINT "places_userId_id_pk" PRIMARY KEY("userId","id")
);
--> statement-breakpoint
CREATE TABLE "activities" (
	"userId" text NOT NULL,
	"id" text NOT NULL,
	"bucket" text NOT NULL,
	"seq" bigint NOT NULL,
	"title" text NOT NULL,
	"typeId" text NOT NULL,
	"kind" text NOT NULL,
	"address" text,
	"lat" double precision,
	"lng" double precision,
	"reminderMin" integer,
	"notes" text NOT NULL,
	"timing" jsonb NOT NULL,
	"status" text NOT NULL,
	"done" boolean NOT NULL,
	"seriesId" text,
	"assignment" jsonb,
	CONSTRAINT "activities_userId_id_pk" PRIMARY KEY("userId","id")
);
--> statement-breakpoint
CREATE TABLE "activity_types" (
	"userId" text NOT NULL,
	"id" text NOT NULL,
	"bucket" text NOT NULL,
	"seq" bigint NOT NULL,
	"name" text,
	"color" text NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "activity_types_userId_id_pk" PRIMARY KEY("userId","id")
);
--> statement-breakpoint
CREATE TABLE "occurrence_marks" (
	"userId" text NOT NULL,
	"id" text NOT NULL,
	"bucket" text NOT NULL,
	"seq" bigint NOT NULL,
	"activityId" text NOT NULL,
	"day" date NOT NULL,
	"done" boolean NOT NULL,
	"skipped" boolean NOT NULL,
	"moved" jsonb,
	"details" jsonb,
	CONSTRAINT "occurrence_marks_userId_id_pk" PRIMARY KEY("userId","id")
);
--> statement-breakpoint
CREATE TABLE "removals" (
	"userId" text NOT NULL,
	"id" text NOT NULL,
	"bucket" text NOT NULL,
	"seq" bigint NOT NULL,
	"table" text NOT NULL,
	CONSTRAINT "removals_userId_table_bucket_id_pk" PRIMARY KEY("userId","table","bucket","id")
);
--> statement-breakpoint
CREATE TABLE "replies" (
	"userId" text NOT NULL,
	"key" text NOT NULL,
	"requestHash" text NOT NULL,
	"reply" json NOT NULL,
	"createdAt" bigint NOT NULL,
	CONSTRAINT "replies_userId_key_pk" PRIMARY KEY("userId","key")
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sample_banks" ADD CONSTRAINT "sample_banks_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sample_links" ADD CONSTRAINT "sample_links_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sample_rows" ADD CONSTRAINT "sample_rows_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_accounts" ADD CONSTRAINT "bank_accounts_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_connections" ADD CONSTRAINT "bank_connections_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_links" ADD CONSTRAINT "bank_links_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merchant_rules" ADD CONSTRAINT "merchant_rules_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "withdrawn_bank_rows" ADD CONSTRAINT "withdrawn_bank_rows_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_codes" ADD CONSTRAINT "invite_codes_companyId_companies_id_fk" FOREIGN KEY ("companyId") REFERENCES "public"."companies"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_codes" ADD CONSTRAINT "invite_codes_createdBy_users_id_fk" FOREIGN KEY ("createdBy") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_instances" ADD CONSTRAINT "bill_instances_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentions" ADD CONSTRAINT "mentions_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mentions" ADD CONSTRAINT "mentions_recipientId_users_id_fk" FOREIGN KEY ("recipientId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_sessionHash_sessions_tokenHash_fk" FOREIGN KEY ("sessionHash") REFERENCES "public"."sessions"("tokenHash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_types" ADD CONSTRAINT "activity_types_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "occurrence_marks" ADD CONSTRAINT "occurrence_marks_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removals" ADD CONSTRAINT "removals_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replies" ADD CONSTRAINT "replies_userId_users_id_fk" FOREIGN KEY ("userId") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "profiles_userId_bucket_index" ON "profiles" USING btree ("userId","bucket");--> statement-breakpoint
CREATE INDEX "profiles_userId_seq_index" ON "profiles" USING btree ("userId","seq");--> statement-breakpoint
CREATE INDEX "sessions_userId_index" ON "sessions" USING btree ("userId");--> statement-breakpoint
CREATE INDEX "sample_rows_userId_bankId_seq_index" ON "sample_rows" USING btree ("userId","bankId","seq");--> statement-breakpoint
CREATE INDEX "bank_accounts_userId_bucket_index" ON "bank_accounts" USING btree ("userId","bucket");--> statement-breakpoint
CREATE INDEX "bank_accounts_userId_seq_index" ON "bank_accounts" USING btree ("userId","seq");--> statement-breakpoint
CREATE INDEX "bank_links_userId_bucket_index" ON "bank_links" USING btree ("userId","bucket");--> statement-breakpoint
CREATE INDEX "bank_links_userId_seq_index" ON "bank_links" USING btree ("userId","seq");--> statement-breakpoint
CREATE INDEX "merchant_rules_userId_bucket_index" ON "merchant_rules" USING btree ("userId","bucket");--> statement-breakpoint
CREATE INDEX "merchant_rules_userId_seq_index" ON "merchant_rules" USING btree ("userId","seq");--> statement-breakpoint
CREATE INDEX "purchases_userId_index" ON "purchases" USING btree ("userId");--> statement-breakpoint
CREATE INDEX "invite_codes_companyId_index" ON "invite_codes" USING btree ("companyId");--> statement-breakpoint
CREATE INDEX "invite_codes_createdBy_index" ON "invite_codes" USING btree ("createdBy");--> statement-breakpoint
CREATE INDEX "memberships_userId_bucket_index" ON "memberships" USING btree ("userId","bucket");--> statement-breakpoint
CREATE INDEX "memberships_userId_seq_index" ON "memberships" USING btree ("userId","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_companyId_userId_index" ON "memberships" USING btree ("companyId","userId");--> statement-breakpoint
CREATE INDEX "jobs_dueAt_index" ON "jobs" USING btree ("dueAt");--> statement-breakpoint
CREATE INDEX "jobs_userId_index" ON "jobs" USING btree ("userId");--> statement-breakpoint
CREATE INDEX "bill_instances_userId_bucket_index" ON "bill_instances" USING btree ("userId","bucket");--> statement-breakpoint
CREATE INDEX "bill_instances_userId_seq_index" ON "bill_instances" USING btree ("userId","seq");--> statement-breakpoint
CREATE INDEX "bills_userId_bucket_index" ON "bills" USING btree ("userId","bucket");--> statement-breakpoint
CREATE INDEX "bills_userId_seq_index" ON "bills" USING btree ("userId","seq");--> statement-breakpoint
CREATE INDEX "categories_userId_bucket_index" ON "categories" USING btree ("userId","bucket");--> statement-breakpoint
CREATE INDEX "categories_userId_seq_index" ON "categories" USING btree ("userId","seq");--> statement-breakpoint
CREATE INDEX "transactions_userId_bucket_index" ON "transactions" USING btree ("userId","bucket");--> statement-breakpoint
CREATE INDEX "transactions_userId_seq_index" ON "transactions" USING btree ("userId","seq");--> statement-breakpoint
CREATE INDEX "transactions_userId_providerId_index" ON "transactions" USING btree ("userId","providerId") WHERE "transactions"."providerId" is not null;--> statement-breakpoint
CREATE INDEX "mentions_userId_index" ON "mentions" USING btree ("userId");--> statement-breakpoint
CREATE INDEX "notifications_userId_bucket_index" ON "notifications" USING btree ("userId","bucket");--> statement-breakpoint
CREATE INDEX "notifications_userId_seq_index" ON "notifications" USING btree ("userId","seq");--> statement-breakpoint
CREATE INDEX "places_userId_bucket_index" ON "places" USING btree ("userId","bucket");--> statement-breakpoint
CREATE INDEX "places_userId_seq_index" ON "places" USING btree ("userId","seq");--> statement-breakpoint
CREATE INDEX "activities_userId_bucket_index" ON "activities" USING btree ("userId","bucket");--> statement-breakpoint
CREATE INDEX "activities_userId_seq_index" ON "activities" USING btree ("userId","seq");--> statement-breakpoint
CREATE INDEX "activities_assigned_index" ON "activities" USING btree ("userId") WHERE assignment is not null;--> statement-breakpoint
CREATE INDEX "activities_company_index" ON "activities" USING btree ((case when assignment->>'readOnly' = 'false' then assignment->>'companyId' end),"id") WHERE (case when assignment->>'readOnly' = 'false' then assignment->>'companyId' end) is not null;--> statement-breakpoint
CREATE INDEX "activity_types_userId_bucket_index" ON "activity_types" USING btree ("userId","bucket");--> statement-breakpoint
CREATE INDEX "activity_types_userId_seq_index" ON "activity_types" USING btree ("userId","seq");--> statement-breakpoint
CREATE INDEX "occurrence_marks_userId_bucket_index" ON "occurrence_marks" USING btree ("userId","bucket");--> statement-breakpoint
CREATE INDEX "occurrence_marks_userId_seq_index" ON "occurrence_marks" USING btree ("userId","seq");--> statement-breakpoint
CREATE INDEX "removals_userId_seq_index" ON "removals" USING btree ("userId","seq");--> statement-breakpoint
CREATE POLICY "owner_only" ON "sample_banks" AS PERMISSIVE FOR ALL TO public USING ("userId" = current_setting('planner.user_id', true)) WITH CHECK ("userId" = current_setting('planner.user_id', true));--> statement-breakpoint
CREATE POLICY "owner_only" ON "sample_links" AS PERMISSIVE FOR ALL TO public USING ("userId" = current_setting('planner.user_id', true)) WITH CHECK ("userId" = current_setting('planner.user_id', true));--> statement-breakpoint
CREATE POLICY "owner_only" ON "sample_rows" AS PERMISSIVE FOR ALL TO public USING ("userId" = current_setting('planner.user_id', true)) WITH CHECK ("userId" = current_setting('planner.user_id', true));--> statement-breakpoint
CREATE POLICY "owner_only" ON "bank_accounts" AS PERMISSIVE FOR ALL TO public USING ("userId" = current_setting('planner.user_id', true)) WITH CHECK ("userId" = current_setting('planner.user_id', true));--> statement-breakpoint
CREATE POLICY "owner_only" ON "bank_connections" AS PERMISSIVE FOR ALL TO public USING ("userId" = current_setting('planner.user_id', true)) WITH CHECK ("userId" = current_setting('planner.user_id', true));--> statement-breakpoint
CREATE POLICY "owner_only" ON "bank_links" AS PERMISSIVE FOR ALL TO public USING ("userId" = current_setting('planner.user_id', true)) WITH CHECK ("userId" = current_setting('planner.user_id', true));--> statement-breakpoint
CREATE POLICY "owner_only" ON "merchant_rules" AS PERMISSIVE FOR ALL TO public USING ("userId" = current_setting('planner.user_id', true)) WITH CHECK ("userId" = current_setting('planner.user_id', true));--> statement-breakpoint
CREATE POLICY "owner_only" ON "withdrawn_bank_rows" AS PERMISSIVE FOR ALL TO public USING ("userId" = current_setting('planner.user_id', true)) WITH CHECK ("userId" = current_setting('planner.user_id', true));--> statement-breakpoint
CREATE POLICY "owner_only" ON "bill_instances" AS PERMISSIVE FOR ALL TO public USING ("userId" = current_setting('planner.user_id', true)) WITH CHECK ("userId" = current_setting('planner.user_id', true));--> statement-breakpoint
CREATE POLICY "owner_only" ON "bills" AS PERMISSIVE FOR ALL TO public USING ("userId" = current_setting('planner.user_id', true)) WITH CHECK ("userId" = current_setting('planner.user_id', true));--> statement-breakpoint
CREATE POLICY "owner_only" ON "categories" AS PERMISSIVE FOR ALL TO public USING ("userId" = current_setting('planner.user_id', true)) WITH CHECK ("userId" = current_setting('planner.user_id', true));--> statement-breakpoint
CREATE POLICY "owner_only" ON "transactions" AS PERMISSIVE FOR ALL TO public USING ("userId" = current_setting('planner.user_id', true)) WITH CHECK ("userId" = current_setting('planner.user_id', true));