ALTER TABLE `lines` ADD `draft_rows` text;--> statement-breakpoint
ALTER TABLE `rooms` ADD `draft` text;