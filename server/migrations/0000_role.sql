-- Requests run as this role, which row-level security applies to. A table's owner is exempt.
DO $$
BEGIN
  BEGIN
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'planner_app') THEN
      CREATE ROLE planner_app NOLOGIN;
    END IF;
  EXCEPTION WHEN duplicate_object OR unique_violation THEN
    -- Roles belong to the whole server, and another database's migration has just made it.
    NULL;
  END;
  BEGIN
    SET LOCAL ROLE planner_app;
    RESET ROLE;
  EXCEPTION WHEN insufficient_privilege THEN
    GRANT planner_app TO CURRENT_USER;
  END;
EXCEPTION WHEN insufficient_privilege THEN
  RAISE 'Have a database administrator run: CREATE ROLE planner_app NOLOGIN; GRANT planner_app TO %;',
    quote_ident(current_user);
END $$;
--> statement-breakpoint
GRANT USAGE ON SCHEMA public TO planner_app;
--> statement-breakpoint
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT SELECT, INSERT, UPDATE, DELETE ON TABLES TO planner_app;
