CREATE TABLE `flaws` (
	`id` text PRIMARY KEY NOT NULL,
	`roll_id` text NOT NULL,
	`along_nm` integer NOT NULL,
	`length_nm` integer NOT NULL,
	`across_nm` integer NOT NULL,
	`width_nm` integer NOT NULL,
	`note` text,
	FOREIGN KEY (`roll_id`) REFERENCES `rolls`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "has_size" CHECK(length_nm > 0 and width_nm > 0 and across_nm >= 0)
);
--> statement-breakpoint
CREATE INDEX `flaws_by_roll` ON `flaws` (`roll_id`,`along_nm`);
--> statement-breakpoint
ALTER TABLE `rolls` ADD `free_end_nm` integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE `cuts` ADD `entry_length_nm` integer;
--> statement-breakpoint
ALTER TABLE `plans` ADD `state` text DEFAULT 'waiting' NOT NULL;
--> statement-breakpoint
ALTER TABLE `plans` ADD `charged_nm` integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE `plans` ADD `cost_millicents` integer;
--> statement-breakpoint
ALTER TABLE `plans` ADD `start_nm` integer;
--> statement-breakpoint
ALTER TABLE `plans` ADD `batch_id` text;
--> statement-breakpoint
ALTER TABLE `plans` ADD `worked_at` integer;
--> statement-breakpoint
CREATE INDEX `plans_by_batch` ON `plans` (`batch_id`) WHERE batch_id is not null;
--> statement-breakpoint
CREATE TABLE `__new_plan_pieces` (
	`id` text PRIMARY KEY NOT NULL,
	`plan_id` text NOT NULL,
	`along_nm` integer NOT NULL,
	`across_nm` integer NOT NULL,
	`rotation` integer NOT NULL,
	`share_nm` integer NOT NULL,
	`planned_as` text NOT NULL,
	`number` integer NOT NULL,
	`state` text NOT NULL,
	`cut_line` text NOT NULL,
	`area_mm2` integer NOT NULL,
	`reach_nm` integer NOT NULL,
	`turn` integer,
	`cut_id` text,
	`code` text NOT NULL,
	`project_id` text NOT NULL,
	`project_name` text NOT NULL,
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "rotation_known" CHECK(rotation in (0, 90, 180, 270)),
	CONSTRAINT "state_known" CHECK(state in ('waiting', 'cut', 'spoiled')),
	CONSTRAINT "turn_when_cut" CHECK((turn is null) = (state = 'waiting'))
);
--> statement-breakpoint
INSERT INTO __new_plan_pieces (id, plan_id, along_nm, across_nm, rotation, share_nm, planned_as,
	number, state, cut_line, area_mm2, reach_nm, code, project_id, project_name)
SELECT plan_pieces.id, plan_id, along_nm, across_nm, rotation, share_nm, planned_as,
	0, 'waiting', '[]', 0, 0, coalesce(code, ''), coalesce(project_id, ''), coalesce(name, '')
FROM plan_pieces LEFT JOIN panels ON panels.id = plan_pieces.id LEFT JOIN projects ON projects.id = project_id;
--> statement-breakpoint
DROP TABLE plan_pieces;
--> statement-breakpoint
ALTER TABLE __new_plan_pieces RENAME TO plan_pieces;
--> statement-breakpoint
CREATE INDEX `pieces_by_plan` ON `plan_pieces` (`plan_id`);
