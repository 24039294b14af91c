ALTER TABLE `items` ADD `parent_text` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `items` ADD `long_text` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `items` ADD `full_price` integer;--> statement-breakpoint
ALTER TABLE `items` ADD `breaks` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `items` ADD `list_price` integer;--> statement-breakpoint
ALTER TABLE `items` ADD `is_net` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `items` ADD `discount_group` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `items` ADD `quoted` text;--> statement-breakpoint
ALTER TABLE `items` ADD `tax_rate` integer;--> statement-breakpoint
ALTER TABLE `items` ADD `labour` integer;--> statement-breakpoint
ALTER TABLE `items` ADD `material` integer;--> statement-breakpoint
ALTER TABLE `items` ADD `barcode` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `items` ADD `maker_code` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `items` ADD `imported_fields` text;--> statement-breakpoint
ALTER TABLE `pricelists` ADD `delivery_charge` integer;--> statement-breakpoint
ALTER TABLE `pricelists` ADD `free_delivery_from` integer;--> statement-breakpoint
ALTER TABLE `pricelists` ADD `discounts` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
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
CREATE INDEX `sent_copies_by_printable` ON `sent_copies` (`printable_id`);--> statement-breakpoint
ALTER TABLE `documents` ADD `taxes_materials_only` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `documents` ADD `sells_at_list` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `lines` ADD `material_share` integer;--> statement-breakpoint
-- A line that sells a material or a product is all material.
UPDATE `lines` SET `material_share` = 1000000000000
WHERE `kind` = 'work' AND EXISTS (
	SELECT 1 FROM `items` JOIN `pricelists` ON `pricelists`.`id` = `items`.`pricelist_id`
	WHERE `items`.`id` = `lines`.`source_item_id` AND `pricelists`.`kind` <> 'service'
);--> statement-breakpoint
ALTER TABLE `documents` ADD `earlier_discount_amount` text;--> statement-breakpoint
ALTER TABLE `lines` ADD `rounding` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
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
	WHERE `signature` IS NOT NULL AND `updated_at` > coalesce(`exported_at`, 0));--> statement-breakpoint
CREATE TABLE `deletions` (
	`id` text PRIMARY KEY NOT NULL,
	`record_id` text NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`client_name` text NOT NULL,
	`numbers` text NOT NULL,
	`list_ids` text NOT NULL,
	`deleted_at` integer NOT NULL,
	`version` integer NOT NULL,
	`contents` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `projects` ADD `former_names` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
-- A sample list that was renamed is the user's own.
UPDATE `pricelists` SET `is_sample` = false WHERE `is_sample` AND `name` NOT IN (
	'Sample services', 'Sample materials', 'Sample products',
	'Servicios de ejemplo', 'Materiales de ejemplo', 'Productos de ejemplo',
	'Ouvrages d’exemple', 'Matériaux d’exemple', 'Produits d’exemple',
	'Beispielleistungen', 'Beispielmaterial', 'Beispielprodukte',
	'Lavori di esempio', 'Materiali di esempio', 'Prodotti di esempio',
	'Serviços de exemplo', 'Materiais de exemplo', 'Produtos de exemplo');--> statement-breakpoint
CREATE TABLE `item_links` (
	`id` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`unit` text NOT NULL,
	`other_id` text NOT NULL,
	`other_unit` text NOT NULL,
	`is_same` integer DEFAULT false NOT NULL,
	`quantity` integer NOT NULL,
	`replaces` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `item_links_by_item` ON `item_links` (`item_id`);--> statement-breakpoint
CREATE INDEX `item_links_by_other` ON `item_links` (`other_id`);--> statement-breakpoint
CREATE TABLE `order_records` (
	`id` text PRIMARY KEY NOT NULL,
	`placed` text NOT NULL,
	`kept_recipes` text NOT NULL,
	`extra_ids` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `documents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
ALTER TABLE `lines` ADD `material_prices` text;--> statement-breakpoint
ALTER TABLE `lines` ADD `breaks` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
CREATE INDEX `items_by_barcode` ON `items` (`barcode`) WHERE barcode <> '';--> statement-breakpoint
CREATE INDEX `items_by_maker_code` ON `items` (upper(maker_code)) WHERE maker_code <> '';--> statement-breakpoint
-- An order's line came from the review if its job sells the item, has it in a recipe or chose it there.
-- Any other was added by hand. An order also keeps the recipes that its job has today.
INSERT INTO `order_records` (`id`, `placed`, `kept_recipes`, `extra_ids`)
WITH `work` AS (
	SELECT coalesce(`documents`.`parent_id`, `documents`.`id`) AS `job_id`, `lines`.`id` AS `line_id`, `source_item_id` AS `item_id`
	FROM `documents` JOIN `lines` ON `lines`.`document_id` = `documents`.`id`
	WHERE `documents`.`kind` IN ('estimate', 'extra')
		AND coalesce(`documents`.`parent_id`, `documents`.`id`) IN (SELECT `parent_id` FROM `documents` WHERE `kind` IN ('material', 'product'))
), `asked` AS (
	SELECT `job_id`, `item_id` FROM `work`
	UNION SELECT `job_id`, `value` ->> 'itemId' FROM `work` JOIN `recipes` ON `recipes`.`id` IN (`line_id`, `item_id`), json_each(`ingredients`)
	UNION SELECT `order_choices`.`id`, `value` FROM `order_choices`, json_tree(`choices`) WHERE `key` = 'itemId'
), `placed` AS (
	SELECT `document_id`, json_object('key', `source_item_id` || ':' || `unit`, 'quantity', sum(`quantity`), 'agreedPrice', NULL) AS `entry`
	FROM `documents` JOIN `lines` ON `lines`.`document_id` = `documents`.`id`
	WHERE `lines`.`kind` = 'order' AND (`parent_id`, `source_item_id`) IN (SELECT `job_id`, `item_id` FROM `asked`)
	GROUP BY `document_id`, `source_item_id`, `unit`
), `kept` AS (
	SELECT DISTINCT `job_id`, json_object('id', `item_id`, 'recipe', json(iif(`recipes`.`id` IS NULL, NULL,
		json_object('id', `recipes`.`id`, 'unit', `unit`, 'labourCost', `labour_cost`, 'ingredients', json(`ingredients`))))) AS `entry`
	FROM `work` LEFT JOIN `recipes` ON `recipes`.`id` = `item_id` WHERE `item_id` IS NOT NULL
)
SELECT `documents`.`id`, coalesce(`all_placed`.`entries`, '[]'), coalesce(`all_kept`.`entries`, '[]'), '[]'
FROM `documents`
LEFT JOIN (SELECT `document_id`, json_group_array(json(`entry`)) AS `entries` FROM `placed` GROUP BY `document_id`) AS `all_placed` ON `document_id` = `documents`.`id`
LEFT JOIN (SELECT `job_id`, json_group_array(json(`entry`)) AS `entries` FROM `kept` GROUP BY `job_id`) AS `all_kept` ON `job_id` = `parent_id`
WHERE `kind` IN ('material', 'product') AND `parent_id` IS NOT NULL;--> statement-breakpoint
-- A list's copy that is not headed as a purchase order was the office's.
UPDATE `sent_copies` SET `event` = 'office'
WHERE `document_id` IN (SELECT `id` FROM `documents` WHERE `kind` IN ('material', 'product'))
	AND (SELECT `printable` ->> 'heading' FROM `printables` WHERE `id` = `printable_id`)
		NOT IN ('Purchase order', 'Pedido', 'Bon de commande', 'Bestellung', 'Ordine d’acquisto', 'Pedido de compra');--> statement-breakpoint
ALTER TABLE `lines` ADD `draft_rows` text;--> statement-breakpoint
ALTER TABLE `rooms` ADD `draft` text;
