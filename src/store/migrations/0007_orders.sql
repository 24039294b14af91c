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
		NOT IN ('Purchase order', 'Pedido', 'Bon de commande', 'Bestellung', 'Ordine d’acquisto', 'Pedido de compra');
