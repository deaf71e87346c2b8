CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text,
	`passwordHash` text,
	`createdAt` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `accounts_email_unique` ON `accounts` (`email`);--> statement-breakpoint
CREATE TABLE `signInCodes` (
	`id` text PRIMARY KEY NOT NULL,
	`codeHash` text NOT NULL,
	`expiresAt` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `signInCodes_codeHash_unique` ON `signInCodes` (`codeHash`);--> statement-breakpoint
CREATE TABLE `achievements` (
	`id` text PRIMARY KEY NOT NULL,
	`familyId` text NOT NULL,
	`childId` text NOT NULL,
	`title` text NOT NULL,
	`description` text,
	`photoPath` text NOT NULL,
	`status` text NOT NULL,
	`comment` text,
	`createdBy` text,
	`createdAt` text NOT NULL,
	FOREIGN KEY (`familyId`) REFERENCES `families`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`childId`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`createdBy`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `achievements_by_family` ON `achievements` (`familyId`);--> statement-breakpoint
CREATE INDEX `achievements_by_child` ON `achievements` (`childId`);--> statement-breakpoint
CREATE INDEX `achievements_by_creator` ON `achievements` (`createdBy`);--> statement-breakpoint
CREATE TABLE `alarms` (
	`familyId` text PRIMARY KEY NOT NULL,
	`dueAt` text NOT NULL,
	FOREIGN KEY (`familyId`) REFERENCES `families`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `alarms_by_time` ON `alarms` (`dueAt`);--> statement-breakpoint
CREATE TABLE `books` (
	`id` text PRIMARY KEY NOT NULL,
	`familyId` text NOT NULL,
	`childId` text NOT NULL,
	`title` text NOT NULL,
	`author` text,
	`coverPath` text NOT NULL,
	`finishedOn` text NOT NULL,
	`createdBy` text,
	FOREIGN KEY (`familyId`) REFERENCES `families`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`childId`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`createdBy`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `books_by_family` ON `books` (`familyId`);--> statement-breakpoint
CREATE INDEX `books_by_child` ON `books` (`childId`);--> statement-breakpoint
CREATE INDEX `books_by_creator` ON `books` (`createdBy`);--> statement-breakpoint
CREATE TABLE `competitions` (
	`id` text PRIMARY KEY NOT NULL,
	`familyId` text NOT NULL,
	`name` text NOT NULL,
	`mode` text NOT NULL,
	`endsAt` text,
	`target` integer,
	`participantIds` text NOT NULL,
	`activities` text NOT NULL,
	`totals` text NOT NULL,
	`entryCount` integer NOT NULL,
	`status` text NOT NULL,
	`winnerIds` text NOT NULL,
	`createdAt` text NOT NULL,
	`finishedAt` text,
	FOREIGN KEY (`familyId`) REFERENCES `families`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `competitions_by_finish` ON `competitions` (`familyId`,`finishedAt`);--> statement-breakpoint
CREATE TABLE `countdowns` (
	`id` text PRIMARY KEY NOT NULL,
	`familyId` text NOT NULL,
	`title` text NOT NULL,
	`date` text NOT NULL,
	`yearly` integer NOT NULL,
	FOREIGN KEY (`familyId`) REFERENCES `families`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `countdowns_by_family` ON `countdowns` (`familyId`);--> statement-breakpoint
CREATE TABLE `deadlines` (
	`id` text PRIMARY KEY NOT NULL,
	`familyId` text NOT NULL,
	`childId` text NOT NULL,
	`type` text NOT NULL,
	`subject` text NOT NULL,
	`title` text NOT NULL,
	`dueAt` text NOT NULL,
	`offsetsMin` text NOT NULL,
	`createdBy` text,
	`done` integer NOT NULL,
	FOREIGN KEY (`familyId`) REFERENCES `families`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`childId`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`createdBy`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `deadlines_by_due` ON `deadlines` (`familyId`,`done`,`dueAt`);--> statement-breakpoint
CREATE INDEX `deadlines_by_child` ON `deadlines` (`childId`);--> statement-breakpoint
CREATE INDEX `deadlines_by_creator` ON `deadlines` (`createdBy`);--> statement-breakpoint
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
CREATE TABLE `jobWeeks` (
	`id` text PRIMARY KEY NOT NULL,
	`familyId` text NOT NULL,
	`jobId` text NOT NULL,
	`weekOf` text NOT NULL,
	`childId` text NOT NULL,
	`title` text NOT NULL,
	`icon` text NOT NULL,
	`doneMeans` text,
	`dueAt` text NOT NULL,
	`warnAt` text NOT NULL,
	`status` text NOT NULL,
	`photoPath` text,
	`comment` text,
	`paused` integer NOT NULL,
	`excused` integer NOT NULL,
	`firstPhotoAt` text,
	`finishedAt` text,
	FOREIGN KEY (`familyId`) REFERENCES `families`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`jobId`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`childId`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `jobWeeks_by_week` ON `jobWeeks` (`familyId`,`weekOf`);--> statement-breakpoint
CREATE INDEX `jobWeeks_by_finish` ON `jobWeeks` (`familyId`,`finishedAt`);--> statement-breakpoint
CREATE INDEX `jobWeeks_by_job` ON `jobWeeks` (`jobId`,`weekOf`);--> statement-breakpoint
CREATE INDEX `jobWeeks_by_child` ON `jobWeeks` (`childId`);--> statement-breakpoint
CREATE TABLE `jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`familyId` text NOT NULL,
	`title` text NOT NULL,
	`icon` text NOT NULL,
	`doneMeans` text,
	`childIds` text NOT NULL,
	`weekday` integer NOT NULL,
	`dueTime` text NOT NULL,
	`warnHours` integer NOT NULL,
	`pausedUntil` text,
	`planFrom` text NOT NULL,
	`firstTurn` integer NOT NULL,
	`createdAt` text NOT NULL,
	FOREIGN KEY (`familyId`) REFERENCES `families`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `jobs_by_family` ON `jobs` (`familyId`);--> statement-breakpoint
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
CREATE INDEX `media_by_fingerprint` ON `media` (`familyId`,`fingerprint`);--> statement-breakpoint
CREATE TABLE `mediaTotals` (
	`id` text PRIMARY KEY NOT NULL,
	`bytes` integer NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `families`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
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
CREATE TABLE `pointEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`familyId` text NOT NULL,
	`competitionId` text NOT NULL,
	`memberId` text NOT NULL,
	`activityId` text NOT NULL,
	`activityName` text NOT NULL,
	`points` integer NOT NULL,
	`entryNumber` integer NOT NULL,
	`loggedAt` text NOT NULL,
	`receivedAt` text NOT NULL,
	`loggedBy` text,
	`withdrawnAt` text,
	`submissionId` text,
	`jobId` text,
	FOREIGN KEY (`familyId`) REFERENCES `families`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`competitionId`) REFERENCES `competitions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`memberId`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`loggedBy`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `pointEntries_by_family` ON `pointEntries` (`familyId`);--> statement-breakpoint
CREATE INDEX `pointEntries_by_competition` ON `pointEntries` (`competitionId`,`receivedAt`,`id`);--> statement-breakpoint
CREATE INDEX `pointEntries_by_member` ON `pointEntries` (`memberId`,`receivedAt`,`id`);--> statement-breakpoint
CREATE INDEX `pointEntries_by_logger` ON `pointEntries` (`loggedBy`);--> statement-breakpoint
CREATE INDEX `pointEntries_by_submission` ON `pointEntries` (`submissionId`) WHERE "pointEntries"."submissionId" is not null;--> statement-breakpoint
CREATE TABLE `pushAddresses` (
	`sessionId` text PRIMARY KEY NOT NULL,
	`token` text NOT NULL,
	`gateway` text NOT NULL,
	`silentPushAt` text,
	FOREIGN KEY (`sessionId`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `pushAddresses_token_unique` ON `pushAddresses` (`token`);--> statement-breakpoint
CREATE TABLE `pushQueue` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`sessionId` text NOT NULL,
	`alert` text,
	`queuedAt` text NOT NULL,
	`dueAt` text NOT NULL,
	`failures` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`sessionId`) REFERENCES `pushAddresses`(`sessionId`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pushQueue_by_session` ON `pushQueue` (`sessionId`);--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`familyId` text NOT NULL,
	`targetMemberId` text NOT NULL,
	`title` text NOT NULL,
	`kind` text NOT NULL,
	`audioPath` text,
	`time` text NOT NULL,
	`weekdays` text NOT NULL,
	`scope` text NOT NULL,
	`active` integer NOT NULL,
	FOREIGN KEY (`familyId`) REFERENCES `families`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`targetMemberId`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `reminders_by_family` ON `reminders` (`familyId`);--> statement-breakpoint
CREATE INDEX `reminders_by_target` ON `reminders` (`targetMemberId`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`accountId` text NOT NULL,
	`lastUsedAt` text NOT NULL,
	`mayResetUntil` text,
	FOREIGN KEY (`accountId`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_by_account` ON `sessions` (`accountId`);--> statement-breakpoint
CREATE TABLE `nudgedPhotos` (
	`submissionId` text PRIMARY KEY NOT NULL,
	FOREIGN KEY (`submissionId`) REFERENCES `submissions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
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
CREATE INDEX `submissions_by_child_verdict` ON `submissions` (`familyId`,`childId`,`status`,`reviewedAt`) WHERE "submissions"."reviewedAt" is not null;--> statement-breakpoint
CREATE INDEX `submissions_by_reviewer` ON `submissions` (`reviewedBy`) WHERE "submissions"."reviewedBy" is not null;--> statement-breakpoint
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
CREATE INDEX `tasks_by_child` ON `tasks` (`childId`,`status`);--> statement-breakpoint
CREATE TABLE `termPeriods` (
	`id` text PRIMARY KEY NOT NULL,
	`familyId` text NOT NULL,
	`kind` text NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	FOREIGN KEY (`familyId`) REFERENCES `families`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `term_periods_by_family` ON `termPeriods` (`familyId`);--> statement-breakpoint
CREATE TABLE `timetableDays` (
	`id` text PRIMARY KEY NOT NULL,
	`familyId` text NOT NULL,
	`childId` text NOT NULL,
	`weekday` integer NOT NULL,
	`items` text NOT NULL,
	`remindAt` text NOT NULL,
	FOREIGN KEY (`familyId`) REFERENCES `families`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`childId`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `timetable_days_by_family` ON `timetableDays` (`familyId`);--> statement-breakpoint
CREATE UNIQUE INDEX `timetable_days_by_child` ON `timetableDays` (`childId`,`weekday`);--> statement-breakpoint
CREATE TABLE `timetableDuplicates` (
	`id` text PRIMARY KEY NOT NULL,
	`dayId` text NOT NULL,
	`items` text NOT NULL,
	FOREIGN KEY (`dayId`) REFERENCES `timetableDays`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `timetable_duplicates_by_day` ON `timetableDuplicates` (`dayId`);--> statement-breakpoint
CREATE TABLE `givenWarnings` (
	`id` text PRIMARY KEY NOT NULL,
	`jobId` text NOT NULL,
	`childId` text NOT NULL,
	`warnAt` text NOT NULL,
	FOREIGN KEY (`jobId`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`childId`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `givenWarnings_by_job` ON `givenWarnings` (`jobId`);--> statement-breakpoint
CREATE INDEX `givenWarnings_by_child` ON `givenWarnings` (`childId`);--> statement-breakpoint
CREATE TABLE `scheduleReports` (
	`id` text PRIMARY KEY NOT NULL,
	`epoch` text NOT NULL,
	`position` integer NOT NULL,
	`until` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
