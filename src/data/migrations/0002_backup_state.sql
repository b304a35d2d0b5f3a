CREATE TABLE `backup_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`backed_up_at` integer,
	`changed_at` integer,
	CONSTRAINT "one_row" CHECK(id = 1)
);
--> statement-breakpoint
INSERT INTO backup_state (id, changed_at)
SELECT 1, min(created_at) FROM (SELECT created_at FROM projects UNION ALL SELECT created_at FROM rolls);
