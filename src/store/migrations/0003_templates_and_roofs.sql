CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`is_sample` integer DEFAULT false NOT NULL,
	`currency` text NOT NULL,
	`room_count` integer NOT NULL,
	`line_count` integer NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`lines` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `rooms` ADD `pitch` text;--> statement-breakpoint
CREATE INDEX `headings_by_document` ON `lines` (`document_id`) WHERE "lines"."kind" = 'section';