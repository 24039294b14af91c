-- Extra work becomes a kind of its own.
UPDATE `documents` SET `kind` = 'extra' WHERE `kind` = 'estimate' AND `parent_id` IS NOT NULL;--> statement-breakpoint
ALTER TABLE `documents` ADD `tax_parts` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `tax_parts` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
-- Only a draft that never left takes its currency's own decimals. Extra work keeps its estimate's.
ALTER TABLE `documents` ADD `decimals` integer DEFAULT 2 NOT NULL;--> statement-breakpoint
UPDATE `documents` SET `decimals` = CASE
	WHEN `currency` IN ('BIF', 'CLP', 'DJF', 'GNF', 'ISK', 'JPY', 'KMF', 'KRW', 'PYG', 'RWF', 'UGX', 'VND', 'VUV', 'XAF', 'XOF', 'XPF') THEN 0
	WHEN `currency` IN ('BHD', 'IQD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND') THEN 3
	ELSE 2 END
WHERE `status` = 'draft' AND `kind` != 'extra'
	AND `id` NOT IN (SELECT `document_id` FROM `sent_copies`)
	AND `id` NOT IN (SELECT `parent_id` FROM `documents` WHERE `kind` = 'extra');--> statement-breakpoint
UPDATE `documents` SET
	`discount_amount` = iif(`decimals` = 0, (`discount_amount` + 50) / 100, `discount_amount` * 10),
	`agreed_total` = iif(`decimals` = 0, (`agreed_total` + 50) / 100, `agreed_total` * 10),
	`agreed_subtotal` = iif(`decimals` = 0, (`agreed_subtotal` + 50) / 100, `agreed_subtotal` * 10)
WHERE `decimals` != 2;--> statement-breakpoint
-- A line says what it is, and how many sections it stands in.
ALTER TABLE `lines` ADD `kind` text DEFAULT 'work' NOT NULL;--> statement-breakpoint
ALTER TABLE `lines` ADD `depth` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `lines` ADD `choice` text;--> statement-breakpoint
ALTER TABLE `lines` ADD `is_allowance` integer DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE `lines` SET `kind` = CASE
	WHEN `is_heading` THEN 'section'
	WHEN `credit_amount` IS NOT NULL THEN 'credit'
	WHEN `unit` = 'pct' THEN 'percent'
	WHEN `document_id` IN (SELECT `id` FROM `documents` WHERE `kind` IN ('material', 'product')) THEN 'order'
	ELSE 'work' END;--> statement-breakpoint
UPDATE `lines` SET `depth` = 1
FROM (SELECT `document_id`, min(`position`) AS `position` FROM `lines` WHERE `is_heading` GROUP BY `document_id`) AS `first_heading`
WHERE `first_heading`.`document_id` = `lines`.`document_id` AND `lines`.`position` > `first_heading`.`position` AND NOT `is_heading`;--> statement-breakpoint
ALTER TABLE `lines` DROP COLUMN `is_heading`;--> statement-breakpoint
-- Printables move to a table of their own, unchanged, so that copies can share one.
CREATE TABLE `printables` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`printable` text NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `printables_by_document` ON `printables` (`document_id`);--> statement-breakpoint
INSERT INTO `printables` SELECT `id`, `document_id`, `printable` FROM `sent_copies` ORDER BY rowid;--> statement-breakpoint
CREATE TABLE `__new_sent_copies` (
	`id` text PRIMARY KEY NOT NULL,
	`document_id` text NOT NULL,
	`logo_id` text,
	`event` text NOT NULL,
	`created_at` integer NOT NULL,
	`fingerprint` text NOT NULL,
	`total` text NOT NULL,
	`signer` text NOT NULL,
	`printable_id` text NOT NULL,
	FOREIGN KEY (`document_id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`logo_id`) REFERENCES `logos`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`printable_id`) REFERENCES `printables`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
INSERT INTO `__new_sent_copies` SELECT `id`, `document_id`, `logo_id`, `event`, `created_at`, `edition`, `total`, `signer`, `id` FROM `sent_copies` ORDER BY rowid;--> statement-breakpoint
DROP TABLE `sent_copies`;--> statement-breakpoint
ALTER TABLE `__new_sent_copies` RENAME TO `sent_copies`;--> statement-breakpoint
CREATE INDEX `sent_copies_by_document` ON `sent_copies` (`document_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `sent_copies_by_logo` ON `sent_copies` (`logo_id`);--> statement-breakpoint
CREATE INDEX `sent_copies_by_printable` ON `sent_copies` (`printable_id`);
