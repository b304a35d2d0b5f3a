CREATE TABLE `estimates` (
	`id` text PRIMARY KEY NOT NULL,
	`cloths` text NOT NULL,
	`priced_as` text NOT NULL,
	`priced_at` integer NOT NULL,
	`layouts` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
DROP INDEX `projects_listed`;--> statement-breakpoint
DROP INDEX `projects_by_status`;--> statement-breakpoint
DROP INDEX `projects_due`;--> statement-breakpoint
ALTER TABLE `projects` ADD `is_quote` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `projects` ADD `finished_at` integer;--> statement-breakpoint
ALTER TABLE `projects` ADD `client_key` text DEFAULT '' NOT NULL;--> statement-breakpoint
UPDATE projects SET finished_at = coalesce((SELECT max(sewn_at) FROM panels WHERE project_id = projects.id), updated_at)
	WHERE status = 'Sewn';--> statement-breakpoint
CREATE INDEX `projects_listed_by_due` ON `projects` (`is_quote`,(status = 'Sewn'),(case when due_date is null then 1e9 when status = 'Sewn' then -julianday(due_date) else julianday(due_date) end),`created_at`,`type`,`search_key`,`client_key`,`status`);--> statement-breakpoint
CREATE INDEX `projects_by_finish` ON `projects` (`finished_at`) WHERE finished_at is not null;--> statement-breakpoint
CREATE INDEX `projects_listed` ON `projects` (`is_quote`,(status <> 'Sewn'),`created_at`,`type`,`search_key`,`client_key`,`status`);--> statement-breakpoint
CREATE INDEX `projects_by_status` ON `projects` (`is_quote`,`status`,`luff_nm`);--> statement-breakpoint
CREATE INDEX `projects_due` ON `projects` (`is_quote`,`due_date`) WHERE status <> 'Sewn';--> statement-breakpoint
ALTER TABLE `assemblies` ADD `sketch` text;--> statement-breakpoint
ALTER TABLE `cuts` ADD `cut_at` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE cuts SET cut_at = coalesce(
	(SELECT created_at FROM yardage_adjustments WHERE roll_id = cuts.roll_id AND entry_no = cuts.entry_no),
	(SELECT cut_at FROM panels WHERE id = cuts.panel_id),
	(SELECT min(panels.cut_at) FROM cuts AS other JOIN panels ON panels.id = other.panel_id WHERE other.batch_id = cuts.batch_id),
	(SELECT min(cut_at) FROM panels WHERE project_id = cuts.project_id),
	(SELECT updated_at FROM projects WHERE id = cuts.project_id),
	0);--> statement-breakpoint
CREATE INDEX `cuts_by_day` ON `cuts` (`cut_at`);--> statement-breakpoint
ALTER TABLE `rolls` ADD `product` text;--> statement-breakpoint
ALTER TABLE `rolls` ADD `notes` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `currency` text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX `panels_by_code_anywhere` ON `panels` (`sort_key`,`project_id`);--> statement-breakpoint
DROP TRIGGER tally_insert;--> statement-breakpoint
DROP TRIGGER tally_delete;--> statement-breakpoint
DROP TRIGGER tally_move;--> statement-breakpoint
CREATE TRIGGER tally_insert AFTER INSERT ON panels
WHEN NOT (SELECT is_quote FROM projects WHERE id = new.project_id) BEGIN
	UPDATE panel_tally SET count = count + 1 WHERE status = new.status;
END;--> statement-breakpoint
-- A cascade runs once the project has gone, so it does not fire this. tally_project_delete counts those panels.
CREATE TRIGGER tally_delete AFTER DELETE ON panels
WHEN NOT (SELECT is_quote FROM projects WHERE id = old.project_id) BEGIN
	UPDATE panel_tally SET count = count - 1 WHERE status = old.status;
END;--> statement-breakpoint
CREATE TRIGGER tally_move AFTER UPDATE OF status, project_id ON panels BEGIN
	UPDATE panel_tally SET count = count
		+ (status = new.status AND EXISTS (SELECT 1 FROM projects WHERE id = new.project_id AND NOT is_quote))
		- (status = old.status AND EXISTS (SELECT 1 FROM projects WHERE id = old.project_id AND NOT is_quote));
END;--> statement-breakpoint
CREATE TRIGGER tally_project_delete BEFORE DELETE ON projects WHEN NOT old.is_quote BEGIN
	UPDATE panel_tally SET count = count
		- (SELECT count(*) FROM panels WHERE project_id = old.id AND status = panel_tally.status);
END;--> statement-breakpoint
CREATE TRIGGER tally_quote AFTER UPDATE OF is_quote ON projects WHEN old.is_quote <> new.is_quote BEGIN
	UPDATE panel_tally SET count = count + (old.is_quote - new.is_quote)
		* (SELECT count(*) FROM panels WHERE project_id = new.id AND status = panel_tally.status);
END;
