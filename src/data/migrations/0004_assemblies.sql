CREATE TABLE `assemblies` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`code_prefix` text NOT NULL,
	`inputs` text NOT NULL,
	`cloths` text NOT NULL,
	`drawing` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `assemblies_by_project` ON `assemblies` (`project_id`);
--> statement-breakpoint
CREATE INDEX `assemblies_latest` ON `assemblies` (`kind`,`updated_at`);
--> statement-breakpoint
ALTER TABLE `panels` ADD `assembly_id` text REFERENCES assemblies(id) ON DELETE set null;
--> statement-breakpoint
ALTER TABLE `panels` ADD `piece` text;
--> statement-breakpoint
ALTER TABLE `panels` ADD `remake` text;
--> statement-breakpoint
CREATE UNIQUE INDEX `panels_by_piece` ON `panels` (`assembly_id`,`piece`) WHERE assembly_id is not null;
