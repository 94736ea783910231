CREATE TABLE `local_state` (
	`install_id` text PRIMARY KEY NOT NULL,
	`sync_cursor` integer DEFAULT 0 NOT NULL,
	`sync_epoch` text,
	`last_synced_at` integer,
	`premium_expires_at` integer,
	`unverified_receipt` text,
	`photo_topic_id` text,
	`timer` text
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`type` text NOT NULL,
	`id` text NOT NULL,
	`action_id` text NOT NULL,
	`rejection_reason` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_by_record` ON `outbox` (`type`,`id`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`topic_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`upload_status` text NOT NULL,
	`jpeg_base64` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `records` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`body` text NOT NULL,
	`deleted` integer GENERATED ALWAYS AS (body ->> '$.deleted') STORED,
	`recorded_on` text GENERATED ALWAYS AS (body ->> '$.data.recordedOn') STORED,
	`topic_id` text GENERATED ALWAYS AS (body ->> '$.data.topicId') STORED,
	PRIMARY KEY(`type`, `id`)
);
--> statement-breakpoint
CREATE INDEX `records_by_date` ON `records` (`type`,`recorded_on`);--> statement-breakpoint
CREATE INDEX `records_by_topic` ON `records` (`type`,`topic_id`);