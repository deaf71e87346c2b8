CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text,
	`passwordHash` text,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `accounts_email_unique` ON `accounts` (`email`);--> statement-breakpoint
CREATE TABLE `alarms` (
	`familyId` text PRIMARY KEY NOT NULL,
	`dueAt` text NOT NULL,
	FOREIGN KEY (`familyId`) REFERENCES `families`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `alarms_by_time` ON `alarms` (`dueAt`);--> statement-breakpoint
CREATE TABLE `families` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`inviteCode` text,
	`inviteExpiresAt` text NOT NULL,
	`timezone` text NOT NULL,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `families_inviteCode_unique` ON `families` (`inviteCode`);--> statement-breakpoint
CREATE TABLE `parentInvites` (
	`id` text PRIMARY KEY NOT NULL,
	`codeHash` text NOT NULL,
	`expiresAt` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `families`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `parentInvites_codeHash_unique` ON `parentInvites` (`codeHash`);--> statement-breakpoint
CREATE TABLE `media` (
	`id` text PRIMARY KEY NOT NULL,
	`familyId` text NOT NULL,
	`uploadedBy` text,
	`uploadedAt` text NOT NULL,
	`kind` text NOT NULL,
	`bytes` integer NOT NULL,
	`fingerprint` text NOT NULL,
	`collection` text,
	`recordId` text,
	FOREIGN KEY (`familyId`) REFERENCES `families`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`uploadedBy`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `media_by_record` ON `media` (`recordId`);--> statement-breakpoint
CREATE INDEX `media_by_uploader` ON `media` (`uploadedBy`);--> statement-breakpoint
CREATE INDEX `media_by_fingerprint` ON `media` (`familyId`,`fingerprint`,`bytes`);--> statement-breakpoint
CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`familyId` text NOT NULL,
	`authUserId` text NOT NULL,
	`role` text NOT NULL,
	`displayName` text NOT NULL,
	`avatarColor` text NOT NULL,
	`language` text NOT NULL,
	`points` integer NOT NULL,
	`hasEmail` integer NOT NULL,
	`mutedTopics` text NOT NULL,
	`hearsChildren` integer NOT NULL,
	`joinedAt` text NOT NULL,
	FOREIGN KEY (`familyId`) REFERENCES `families`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`authUserId`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `members_authUserId_unique` ON `members` (`authUserId`);--> statement-breakpoint
CREATE INDEX `members_by_family` ON `members` (`familyId`);--> statement-breakpoint
CREATE TABLE `pushAddresses` (
	`sessionId` text PRIMARY KEY NOT NULL,
	`token` text NOT NULL,
	`gateway` text NOT NULL,
	FOREIGN KEY (`sessionId`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `pushAddresses_token_unique` ON `pushAddresses` (`token`);--> statement-breakpoint
CREATE TABLE `pushQueue` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`sessionId` text NOT NULL,
	`alert` text,
	FOREIGN KEY (`sessionId`) REFERENCES `pushAddresses`(`sessionId`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pushQueue_by_session` ON `pushQueue` (`sessionId`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`accountId` text NOT NULL,
	`lastUsedAt` text NOT NULL,
	FOREIGN KEY (`accountId`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_by_account` ON `sessions` (`accountId`);--> statement-breakpoint
CREATE TABLE `submissions` (
	`id` text PRIMARY KEY NOT NULL,
	`familyId` text NOT NULL,
	`childId` text NOT NULL,
	`kind` text NOT NULL,
	`itemId` text NOT NULL,
	`weekOf` text,
	`tryNumber` integer NOT NULL,
	`photoPath` text NOT NULL,
	`takenAt` text NOT NULL,
	`receivedAt` text NOT NULL,
	`sentBy` text,
	`repeatsPhoto` integer NOT NULL,
	`status` text NOT NULL,
	`comment` text,
	`reviewedBy` text,
	`reviewedAt` text,
	FOREIGN KEY (`familyId`) REFERENCES `families`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`childId`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`sentBy`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`reviewedBy`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `submissions_by_item` ON `submissions` (`itemId`,`weekOf`,`tryNumber`);--> statement-breakpoint
CREATE INDEX `submissions_by_status` ON `submissions` (`familyId`,`status`,`reviewedAt`);--> statement-breakpoint
CREATE INDEX `submissions_by_child` ON `submissions` (`childId`,`photoPath`);--> statement-breakpoint
CREATE INDEX `submissions_by_sender` ON `submissions` (`sentBy`);--> statement-breakpoint
CREATE INDEX `submissions_by_reviewer` ON `submissions` (`reviewedBy`);--> statement-breakpoint
CREATE TABLE `appliedEdits` (
	`memberId` text NOT NULL,
	`key` text NOT NULL,
	PRIMARY KEY(`memberId`, `key`),
	FOREIGN KEY (`memberId`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `changes` (
	`id` text PRIMARY KEY NOT NULL,
	`familyId` text NOT NULL,
	`collection` text NOT NULL,
	`position` integer NOT NULL,
	`seenBy` text NOT NULL,
	FOREIGN KEY (`familyId`) REFERENCES `families`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `changes_by_position` ON `changes` (`familyId`,`position`);--> statement-breakpoint
CREATE TABLE `feedEpoch` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`familyId` text NOT NULL,
	`childId` text NOT NULL,
	`title` text NOT NULL,
	`reward` text NOT NULL,
	`icon` text NOT NULL,
	`doneMeans` text,
	`status` text NOT NULL,
	`photoPath` text,
	`comment` text,
	`approvedAt` text,
	`rewardGivenAt` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	FOREIGN KEY (`familyId`) REFERENCES `families`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`childId`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `tasks_by_reward` ON `tasks` (`familyId`,`rewardGivenAt`);--> statement-breakpoint
CREATE INDEX `tasks_by_child` ON `tasks` (`childId`,`status`);