CREATE TABLE `sent_numbers` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `backup_state` ADD `unexported_signature_at` integer;--> statement-breakpoint
ALTER TABLE `documents` ADD `has_own_rate` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `documents` ADD `has_own_deposit` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `documents` ADD `has_own_terms` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `restarts_yearly` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `counter_year` integer;--> statement-breakpoint
-- What a document has apart from Settings was typed for its job.
UPDATE `documents` SET
	`has_own_rate` = `vat_rate` NOT IN (0, coalesce((SELECT `vat_rate` FROM `settings`), 0)),
	`has_own_deposit` = `deposit_rate` NOT IN (0, coalesce((SELECT `deposit_rate` FROM `settings`), 0)),
	`has_own_terms` = `terms` NOT IN ('', coalesce((SELECT `terms` FROM `settings`), ''));--> statement-breakpoint
-- The numbers that have gone out: those of documents that are past being drafts, and those on kept copies.
INSERT OR IGNORE INTO `sent_numbers` (`id`, `document_id`)
SELECT `number`, `id` FROM `documents` WHERE `status` != 'draft' AND `number` IS NOT NULL;--> statement-breakpoint
INSERT OR IGNORE INTO `sent_numbers` (`id`, `document_id`)
SELECT `printable` ->> 'number', `document_id` FROM `printables`
WHERE iif(json_valid(`printable`), `printable` ->> 'number', '') != '';--> statement-breakpoint
UPDATE `settings` SET `counter_year` = (
	SELECT cast(strftime('%Y', max(`created_at`) / 1000, 'unixepoch') AS integer)
	FROM `documents` WHERE `number` IS NOT NULL);--> statement-breakpoint
UPDATE `backup_state` SET `unexported_signature_at` = (
	SELECT max(`updated_at`) FROM `documents`
	WHERE `signature` IS NOT NULL AND `updated_at` > coalesce(`exported_at`, 0));
